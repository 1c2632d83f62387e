import { createContext } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export const OVERLAY_TRANSITION_MS = 240;

export const OverlayProgressContext = createContext<SharedValue<number> | null>(null);

/** Returns the enclosing overlay's transition: 0 when closed and 1 when open. */
export function useOverlayProgress(): SharedValue<number> {
  return useRequiredContext(OverlayProgressContext, 'OverlayProgressContext');
}
