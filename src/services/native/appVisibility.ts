import { AppState, type AppStateStatus } from 'react-native';
import type { AppVisibility } from '../AppVisibility';

/** iOS reports `inactive` while a system prompt or Control Centre covers the running app. */
function isForegroundState(state: AppStateStatus): boolean {
  return state !== 'background';
}

export const appVisibility: AppVisibility = {
  isForeground: () => isForegroundState(AppState.currentState),
  subscribe(listener) {
    let wasForeground = appVisibility.isForeground();
    const subscription = AppState.addEventListener('change', state => {
      const isForeground = isForegroundState(state);
      if (isForeground !== wasForeground) {
        wasForeground = isForeground;
        listener(isForeground);
      }
    });
    return () => subscription.remove();
  },
};
