import { useEffect, useEffectEvent, useId, useLayoutEffect, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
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
  const isScreenFocused = useIsScreenFocused();
  const requestClose = useEffectEvent(onRequestClose);

  // A pressed notification opens another screen, which the overlay would cover.
  useEffect(() => {
    if (!isScreenFocused) requestClose();
  }, [isScreenFocused]);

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
