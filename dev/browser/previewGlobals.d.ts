import type { FakeServices } from '../fakes/createFakeServices';

/** What the app's window exposes to the control panel, browser tests and benchmarks. */
declare global {
  interface Window {
    previewServices: FakeServices;
    /** `performance.now()` once the fakes had loaded, and when the splash screen was hidden. */
    previewLaunchTimes?: { startMs: number; endMs?: number };
    /** The total time spent in storage that only the preview has. Benchmarks subtract it. */
    previewStorageTimeMs?: number;
  }
}
