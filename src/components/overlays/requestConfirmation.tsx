import { Keyboard, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/spacing';
import { ThemedText } from '../ThemedText';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { DialogPanel } from './DialogPanel';
import { closeOverlay, showOverlay } from './overlayStore';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Swaps the buttons, so that repeating the press that confirmed an earlier dialog cancels. */
  isConfirmFirst?: boolean;
}

/** Shows a dialog, and resolves with `true` only if the user presses `confirmLabel`. */
export function requestConfirmation({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = true,
  isConfirmFirst = false,
}: Confirmation): Promise<boolean> {
  // The id derives from title, so a double tap shows one dialog.
  const id = `confirmation:${title}`;
  Keyboard.dismiss();

  return new Promise(resolve => {
    function submitAnswer(isConfirmed: boolean) {
      closeOverlay(id);
      resolve(isConfirmed);
    }

    const cancelButton = (
      <Button label={cancelLabel} variant="neutral" onPress={() => submitAnswer(false)} />
    );
    showOverlay({
      id,
      onRequestClose: () => submitAnswer(false),
      content: (
        <DialogPanel title={title}>
          <ThemedText color="secondaryText" style={styles.message}>
            {message}
          </ThemedText>
          <ButtonRow>
            {!isConfirmFirst && cancelButton}
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => submitAnswer(true)}
            />
            {isConfirmFirst && cancelButton}
          </ButtonRow>
        </DialogPanel>
      ),
    });
  });
}

/** Asks before a changed form closes. */
export function confirmDiscardChanges(): Promise<boolean> {
  return requestConfirmation({
    title: 'Discard changes?',
    message: "What you've entered will be lost.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
  });
}

const styles = StyleSheet.create({ message: { marginTop: -SPACING.xs, marginBottom: SPACING.sm } });
