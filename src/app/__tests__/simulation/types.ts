import type { FakeServices } from '../../../../dev/fakes/createFakeServices';
import type { RandomSource } from '../../../../dev/sampleData/createRandomSource';
import type { AppRuntime } from '../../createRuntime';
import type { DataModel, Model } from './model/appModel';

export interface Simulation {
  readonly random: RandomSource;
  readonly model: Model;
  /** Each restart replaces `services` and `runtime`. */
  services: FakeServices;
  runtime: AppRuntime;
  /** The operation in progress stores its index as a note or name, which identifies the record. */
  operationIndex: number;
  /** What the Undo button of the current toast does. */
  undoOperation: Operation | null;
  backups: { bytes: Uint8Array; data: DataModel }[];
}

export interface Operation {
  /** Runs the app's code, possibly with an injected write failure. */
  runInApp(): Promise<unknown>;
  /** Set for work that the app runs outside `useDatabaseMutation`. */
  notifiesOwnCommit?: boolean;
  /** Applies the expected effect. It is skipped if `runInApp` rejects. */
  updateModel(): void;
  /** Runs after a failure that the app only logged, and gives the app its next chance to write. */
  recoverFromFailure?(): Promise<unknown>;
}

interface OperationKind {
  /** The relative probability of this kind. */
  weight: number;
  /** Chooses random input. Returns `null` if the kind is not possible in the current state. */
  createOperation(simulation: Simulation): Operation | null | Promise<Operation | null>;
}

export type OperationKinds = Record<string, OperationKind>;
