import path from 'node:path';
import { resolveProjectPath } from './project';

const MAX_BYTECODE_BYTES = 4_750_000;

export function assertBytecodeSize(bytecodeBytes: number): void {
  if (bytecodeBytes > MAX_BYTECODE_BYTES) {
    throw new Error(
      `bytecodeBytes must be at most ${MAX_BYTECODE_BYTES}, received ${bytecodeBytes}`,
    );
  }
}

/** `sourcePaths` is the `sources` field of the bundle's source map. */
export function assertNoDevModules(sourcePaths: string[]): void {
  // The filter below would match nothing if Metro wrote its paths in another format.
  const entryPath = resolveProjectPath('index.js');
  if (!sourcePaths.includes(entryPath)) {
    throw new Error(`sourcePaths must contain the entry file ${entryPath}`);
  }

  const devDirectory = resolveProjectPath('dev') + path.sep;
  const devPaths = sourcePaths.filter(sourcePath => sourcePath.startsWith(devDirectory));
  if (devPaths.length > 0) {
    throw new Error(
      `sourcePaths must contain no module from dev/, received ${devPaths.join(', ')}`,
    );
  }
}
