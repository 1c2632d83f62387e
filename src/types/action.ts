export interface LabeledAction {
  label: string;
  /** Replaces `label` for screen readers, where `label` alone is ambiguous. */
  accessibleName?: string;
  onPress: () => void;
}
