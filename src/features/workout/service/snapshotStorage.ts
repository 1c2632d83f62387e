import { defineDeviceState } from '../../../database/deviceState';
import type { Database, SqlExecutor } from '../../../services/Database';
import type { SessionSnapshot } from '../utils/workoutSession';

const snapshotState = defineDeviceState<SessionSnapshot | null>('workoutSnapshot', null);
const splitsState = defineDeviceState<number[]>('workoutSnapshotSplits', []);

/** Stores the splits apart and only when they change, so that a snapshot's cost does not grow. */
export function createSnapshotStorage(database: Database) {
  let storedSplitSeconds: number[] | null = null;

  async function saveSnapshot({ session, isSuspensionExpected }: SessionSnapshot): Promise<void> {
    const snapshot = { session: { ...session, splitSeconds: [] }, isSuspensionExpected };
    if (session.splitSeconds === storedSplitSeconds) {
      return snapshotState.writeValue(database, snapshot);
    }
    await database.runTransaction(async transaction => {
      await splitsState.writeValue(transaction, session.splitSeconds);
      await snapshotState.writeValue(transaction, snapshot);
    });
    storedSplitSeconds = session.splitSeconds;
  }

  async function readSnapshot(): Promise<SessionSnapshot | null> {
    const snapshot = await snapshotState.readValue(database);
    if (!snapshot) return null;
    const splitSeconds = await splitsState.readValue(database);
    return { ...snapshot, session: { ...snapshot.session, splitSeconds } };
  }

  async function deleteSnapshot(transaction: SqlExecutor): Promise<void> {
    await snapshotState.writeValue(transaction, null);
    await splitsState.writeValue(transaction, []);
  }

  return { saveSnapshot, readSnapshot, deleteSnapshot };
}
