import type { AppVisibility } from '../../src/services/AppVisibility';
import { ListenerSet } from './ListenerSet';

export class FakeAppVisibility implements AppVisibility {
  readonly listeners = new ListenerSet<boolean>();
  private isInForeground = true;

  isForeground() {
    return this.isInForeground;
  }

  subscribe(listener: (isForeground: boolean) => void) {
    return this.listeners.addListener(listener);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isInForeground) return;
    this.isInForeground = isForeground;
    this.listeners.emitEvent(isForeground);
  }
}
