import { createUiStore } from '../../../utils/uiStores';

/** A store rather than component state, because a restore resets it and may bring the files back. */
const useMissingPhotoStore = createUiStore<Record<string, boolean>>(() => ({}));

export function useIsPhotoMissing(photoName: string): boolean {
  return useMissingPhotoStore(isMissingByName => isMissingByName[photoName] ?? false);
}

export function reportMissingPhoto(photoName: string): void {
  useMissingPhotoStore.setState({ [photoName]: true });
}
