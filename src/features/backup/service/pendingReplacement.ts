import { defineDeviceState } from '../../../database/deviceState';
import type { FileSystem } from '../../../services/FileSystem';

/**
 * Set by the transaction that replaces the rows, and cleared once the photos match them. Until
 * that commit no stored photo changes; after it, a launch that finds this value finishes the work.
 */
export const pendingReplacementState = defineDeviceState<'restore' | 'delete' | null>(
  'pendingReplacement',
  null,
);

/** Holds a restore's photos across its commit. The system could empty the cache directory. */
export function getStagingDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.dataDirectory}/staged-photos`;
}
