import { create, type StateCreator } from 'zustand';

const storeResetters: (() => void)[] = [];

/** Creates a zustand store that `resetUiStores` returns to its initial state. */
export function createUiStore<State>(createState: StateCreator<State>) {
  const useStore = create<State>(createState);
  storeResetters.push(() => useStore.setState(useStore.getInitialState(), true));
  return useStore;
}

export function resetUiStores(): void {
  storeResetters.forEach(resetStore => resetStore());
}
