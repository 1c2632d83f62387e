import type { ProgressListener } from '../../../services/Archiver';

/** Returns the listener for a step that takes `onProgress` from `startFraction` to `endFraction`. */
export function scaleProgress(
  onProgress: ProgressListener,
  startFraction: number,
  endFraction: number,
): ProgressListener {
  return fraction => onProgress(startFraction + fraction * (endFraction - startFraction));
}
