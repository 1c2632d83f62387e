import type { Unsubscribe } from '../types/subscription';

export interface AppVisibility {
  isForeground(): boolean;
  /** Calls `listener` on each transition between foreground and background. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}
