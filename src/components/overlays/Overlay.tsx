import { useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { closeOverlay, showOverlay } from './overlayStore';

interface OverlayProps {
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` in `OverlayHost` while mounted. They receive the app's contexts and the root
 * navigation, but no context of the owning screen.
 *
 * A native modal is avoided because on iOS it covers the toast and blocks system pickers while it
 * closes.
 */
export function Overlay({ onRequestClose, children }: OverlayProps) {
  const id = useId();

  useLayoutEffect(() => {
    showOverlay({ id, content: children, onRequestClose });
  }, [id, children, onRequestClose]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => {
      Keyboard.dismiss();
      closeOverlay(id);
    };
  }, [id]);

  return null;
}
