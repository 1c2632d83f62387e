import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface OverlayEntry {
  id: string;
  content: ReactNode;
  /** Handles a press on the backdrop or on Android's Back. */
  onRequestClose: () => void;
  /** The owner has unmounted, and the entry remains only for its exit animation. */
  isClosing: boolean;
}

/** The open sheets and dialogs, from bottom to top. */
export const useOverlayStore = create<{ entries: OverlayEntry[] }>(() => ({ entries: [] }));

function updateEntries(getNextEntries: (entries: OverlayEntry[]) => OverlayEntry[]): void {
  useOverlayStore.setState(({ entries }) => ({ entries: getNextEntries(entries) }));
}

/** Adds `overlay` on top, or updates the entry with the same `id` in place. */
export function showOverlay(overlay: Omit<OverlayEntry, 'isClosing'>): void {
  const nextEntry = { ...overlay, isClosing: false };
  updateEntries(entries =>
    entries.some(entry => entry.id === overlay.id)
      ? entries.map(entry => (entry.id === overlay.id ? nextEntry : entry))
      : [...entries, nextEntry],
  );
}

export function closeOverlay(id: string): void {
  updateEntries(entries =>
    entries.map(entry => (entry.id === id ? { ...entry, isClosing: true } : entry)),
  );
}

export function removeOverlay(id: string): void {
  updateEntries(entries => entries.filter(entry => entry.id !== id));
}

export function removeAllOverlays(): void {
  updateEntries(() => []);
}
