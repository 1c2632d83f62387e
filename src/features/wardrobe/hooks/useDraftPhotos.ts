import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { discardTemporaryPhotos } from '../service/draftPhotos';

/** Holds the paths of unsaved photos. Call `replaceDrafts([])` when the user cancels. */
export function useDraftPhotos() {
  const { fileSystem } = useServices();
  const [draftPaths, setDraftPaths] = useState<string[]>([]);

  /** Removes the file of each current draft that is not in `nextPaths`. */
  function replaceDrafts(nextPaths: string[]): void {
    const droppedPaths = draftPaths.filter(path => !nextPaths.includes(path));
    void discardTemporaryPhotos(fileSystem, droppedPaths);
    setDraftPaths(nextPaths);
  }

  return { draftPaths, replaceDrafts };
}
