/** Runs `operation` and adds its duration to `window.previewStorageTimeMs`. */
export async function measureStorageTime<Result>(
  operation: () => Promise<Result>,
): Promise<Result> {
  const startMs = performance.now();
  try {
    return await operation();
  } finally {
    window.previewStorageTimeMs = (window.previewStorageTimeMs ?? 0) + performance.now() - startMs;
  }
}
