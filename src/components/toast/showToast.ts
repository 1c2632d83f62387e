import Toast from 'react-native-toast-message';
import type { LabeledAction } from '../../types/action';
import { announceAlert } from '../announceAlert';

const SHORT_DURATION_MS = 2_000;
const LONG_DURATION_MS = 7_000;

export interface ToastContent {
  message: string;
  type?: 'success' | 'error';
  /** A button such as Undo. Pressing it hides the toast. */
  action?: LabeledAction;
}

/** Shows `content` above every screen and sheet, replacing the current toast. */
export function showToast(content: ToastContent): void {
  const needsAttention = content.type === 'error' || content.action !== undefined;
  Toast.show({
    type: 'message',
    props: content,
    visibilityTime: needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
  announceAlert(content.message);
}

export function hideToast(): void {
  Toast.hide();
}
