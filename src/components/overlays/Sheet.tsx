import { Overlay } from './Overlay';
import { confirmDiscardChanges } from './requestConfirmation';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends Omit<SheetPanelProps, 'onRequestClose'> {
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Makes the close button, the drag, the backdrop and Android's Back ask first. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet that is open while mounted. */
export function Sheet({ onClose, hasUnsavedChanges = false, ...panelProps }: SheetProps) {
  async function requestClose() {
    if (!hasUnsavedChanges || (await confirmDiscardChanges())) onClose();
  }

  return (
    <Overlay onRequestClose={requestClose}>
      <SheetPanel {...panelProps} onRequestClose={requestClose} />
    </Overlay>
  );
}
