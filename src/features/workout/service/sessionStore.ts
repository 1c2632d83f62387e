import { createStore } from 'zustand/vanilla';
import type { SqlExecutor } from '../../../services/Database';
import type { Services } from '../../../services/Services';
import { logError } from '../../../utils/logError';
import type { RecorderState, SensorStatus, SessionOptions, WorkoutSession } from '../types';
import { advanceSession, createSession, restoreSession } from '../utils/workoutSession';
import { createSnapshotStorage } from './snapshotStorage';

const SNAPSHOT_INTERVAL_MS = 10_000;
const IDLE_STATE: RecorderState = { session: null, sensorStatus: { motion: null, location: null } };

export type SessionStore = ReturnType<typeof createSessionStore>;
export type SessionUpdate = (session: WorkoutSession, timeMs: number) => WorkoutSession;
type SessionWriter = (transaction: SqlExecutor, session: WorkoutSession) => Promise<void>;

/** Returns whether the active time passed a multiple of the snapshot interval. */
export function hasCrossedSnapshotInterval(
  previous: WorkoutSession,
  next: WorkoutSession,
): boolean {
  return (
    Math.floor(next.activeMs / SNAPSHOT_INTERVAL_MS) >
    Math.floor(previous.activeMs / SNAPSHOT_INTERVAL_MS)
  );
}

/** Holds the unsaved workout in memory, and keeps its snapshot in the database current. */
export function createSessionStore({ appVisibility, clock, database, generateId }: Services) {
  const { getState, getInitialState, setState, subscribe } = createStore(() => IDLE_STATE);
  const { saveSnapshot, readSnapshot, deleteSnapshot } = createSnapshotStorage(database);
  /** A snapshot that is queued behind the closing transaction would bring the session back. */
  let isClosing = false;

  function getTimeMs(): number {
    return clock.getCurrentTime().getTime();
  }

  /** Never rejects: the workout continues in memory, and the next snapshot replaces this one. */
  async function writeSnapshot(): Promise<void> {
    const { session, sensorStatus } = getState();
    if (!session || isClosing) return;
    // Only location updates keep JavaScript running on a locked phone.
    const isSuspensionExpected =
      !appVisibility.isForeground() && sensorStatus.location !== 'granted';
    await saveSnapshot({ session, isSuspensionExpected }).catch(error =>
      logError('writeSnapshot', error),
    );
  }

  /** Does nothing while another session is open. */
  function openSession(options: SessionOptions): void {
    if (getState().session) return;
    setState({ session: createSession(generateId(), options, getTimeMs()) });
    void writeSnapshot();
  }

  /** Accumulates the active time, then applies `update`. Does nothing without an open session. */
  function updateSession(update: SessionUpdate = session => session): void {
    const { session: previous } = getState();
    if (!previous || isClosing) return;
    const timeMs = getTimeMs();
    const next = update(advanceSession(previous, timeMs), timeMs);
    if (next === previous) return;

    setState({ session: next });
    const isStillRunning = previous.state === 'running' && next.state === 'running';
    if (!isStillRunning || hasCrossedSnapshotInterval(previous, next)) void writeSnapshot();
  }

  /** Applies `update` to a stopped session once its result is stored. A failed write rejects. */
  async function commitSessionUpdate(update: SessionUpdate): Promise<void> {
    const { session } = getState();
    if (!session || session.state === 'running' || isClosing) return;
    await saveSnapshot({ session: update(session, getTimeMs()), isSuspensionExpected: false });
    updateSession(update);
  }

  function updateSensorStatus(changes: Partial<SensorStatus>): void {
    setState({ sensorStatus: { ...getState().sensorStatus, ...changes } });
  }

  /** Removes the snapshot and runs `writeSession` in one transaction. A failure keeps the session. */
  async function closeSession(writeSession?: SessionWriter): Promise<void> {
    const { session } = getState();
    if (!session || isClosing) return;
    isClosing = true;
    try {
      await database.runTransaction(async transaction => {
        await writeSession?.(transaction, session);
        await deleteSnapshot(transaction);
      });
      setState(IDLE_STATE);
    } finally {
      isClosing = false;
    }
  }

  /** Restores the snapshot, unless a session is already open. */
  async function loadSession(): Promise<void> {
    const snapshot = await readSnapshot();
    if (!snapshot || getState().session) return;
    setState({ session: restoreSession(snapshot, getTimeMs()) });
    // Otherwise a second kill would offer the paused time as missing time.
    void writeSnapshot();
  }

  /** Writes a last snapshot and drops the session from memory. */
  async function unloadSession(): Promise<void> {
    const snapshotWrite = writeSnapshot();
    setState(IDLE_STATE);
    await snapshotWrite;
  }

  return {
    getState,
    getInitialState,
    subscribe,
    openSession,
    updateSession,
    commitSessionUpdate,
    updateSensorStatus,
    writeSnapshot,
    closeSession,
    loadSession,
    unloadSession,
  };
}
