import type { Unsubscribe } from '../../src/types/subscription';

export class ListenerSet<Event> {
  private readonly listeners = new Set<(event: Event) => void>();

  get listenerCount(): number {
    return this.listeners.size;
  }

  addListener(listener: (event: Event) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  emitEvent(event: Event): void {
    [...this.listeners].forEach(listener => listener(event));
  }

  removeAllListeners(): void {
    this.listeners.clear();
  }
}
