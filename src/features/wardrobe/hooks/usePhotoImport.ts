import { useState } from 'react';
import { showToast } from '../../../components/toast/showToast';
import { STORAGE_FULL_MESSAGE } from '../../../constants/messages';
import { useIsMountedRef } from '../../../hooks/useIsMountedRef';
import { useServices } from '../../../hooks/useServices';
import { logError } from '../../../utils/logError';
import { createDraftPhotos, discardTemporaryPhotos, isStorageFull } from '../service/draftPhotos';

const SOURCE_FAILURE_MESSAGE = "Couldn't get the photo. Please try again.";

function getUnreadableMessage(failedCount: number, totalCount: number): string {
  return totalCount === 1
    ? "Couldn't read that photo. Try a different one."
    : `Couldn't read ${failedCount} of the ${totalCount} photos.`;
}

/** Turns photos from the camera or the library into drafts, and shows a toast for any failure. */
export function usePhotoImport() {
  const services = useServices();
  const { fileSystem } = services;
  const [isImporting, setIsImporting] = useState(false);
  const isMountedRef = useIsMountedRef();

  async function showFailure(message: string): Promise<void> {
    const isFull = await isStorageFull(fileSystem);
    showToast({ type: 'error', message: isFull ? STORAGE_FULL_MESSAGE : message });
  }

  /** Resolves with the drafts' paths, or with none if the component has unmounted meanwhile. */
  async function importPhotos(getSourcePaths: () => Promise<string[]>): Promise<string[]> {
    setIsImporting(true);
    try {
      const sourcePaths = await getSourcePaths();
      const { draftPaths, failedCount } = await createDraftPhotos(services, sourcePaths);
      if (failedCount > 0) await showFailure(getUnreadableMessage(failedCount, sourcePaths.length));
      if (isMountedRef.current) return draftPaths;
      await discardTemporaryPhotos(fileSystem, draftPaths);
    } catch (error) {
      logError('importPhotos', error);
      await showFailure(SOURCE_FAILURE_MESSAGE);
    } finally {
      setIsImporting(false);
    }
    return [];
  }

  return { importPhotos, isImporting };
}
