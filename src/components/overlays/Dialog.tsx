import { DialogPanel, type DialogPanelProps } from './DialogPanel';
import { Overlay } from './Overlay';

/** A centered dialog that is open while mounted. For a question, use `requestConfirmation`. */
export function Dialog({ onClose, ...panelProps }: DialogPanelProps & { onClose: () => void }) {
  return (
    <Overlay onRequestClose={onClose}>
      <DialogPanel {...panelProps} />
    </Overlay>
  );
}
