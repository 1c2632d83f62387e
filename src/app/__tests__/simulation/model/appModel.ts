import type { FakeServices } from '../../../../../dev/fakes/createFakeServices';
import { raiseSteps, summarizeActivity, type ActivityModel } from './activityModel';
import { getToday } from './calendar';
import {
  createLedgerModel,
  postRecurringExpenses,
  summarizeLedger,
  type LedgerModel,
} from './ledgerModel';

/** What a backup contains, and what a restore or a deletion replaces. */
export interface DataModel {
  ledger: LedgerModel;
  activity: ActivityModel;
  readings: { note: string; tempC: number }[];
  items: { name: string; photoContentId: number; wornDates: string[] }[];
  /** Each key consists of the outfit's sorted item ids. */
  savedOutfitKeys: string[];
}

/** The expected state. It restates the app's rules and dates, and must not import them. */
export interface Model {
  data: DataModel;
  isHealthConnected: boolean;
  /** The latest baseline plus the pedometer's steps since. */
  liveSteps: number;
  /** The unsaved workout. `endTimeMs` is `null` while it runs. */
  session: {
    date: string;
    startTimeMs: number;
    endTimeMs: number | null;
    stepsByDate: Record<string, number>;
  } | null;
}

export function createDataModel(): DataModel {
  return {
    ledger: createLedgerModel(),
    activity: { stepsByDate: {}, stepGoals: [], workouts: [] },
    readings: [],
    items: [],
    savedOutfitKeys: [],
  };
}

export function canReadHealthStore(model: Model, { healthStore }: FakeServices): boolean {
  return model.isHealthConnected && healthStore.permissionStatus === 'granted';
}

export function importHealthSteps(model: Model, services: FakeServices): void {
  if (!canReadHealthStore(model, services)) return;
  for (const [date, steps] of Object.entries(services.healthStore.stepsByDate)) {
    raiseSteps(model.data.activity, date, steps);
  }
}

export function resetLiveBaseline(model: Model): void {
  model.liveSteps = model.data.activity.stepsByDate[getToday()] ?? 0;
}

/** Applies the effect of `runtime.refreshData`. */
export function refreshModel(model: Model, services: FakeServices): void {
  postRecurringExpenses(model.data.ledger);
  importHealthSteps(model, services);
}

export function addSessionSteps({ session }: Model, stepCount: number): void {
  if (session?.endTimeMs !== null) return;
  session.stepsByDate[getToday()] = (session.stepsByDate[getToday()] ?? 0) + stepCount;
}

export function stopSession({ session }: Model): void {
  if (session) session.endTimeMs ??= Date.now();
}

export function summarizeModel({ data, session }: Model) {
  const { ledger, activity, readings, items, savedOutfitKeys } = data;
  return {
    ledger: summarizeLedger(ledger),
    activity: summarizeActivity(activity),
    hasSession: session !== null,
    temperaturesByNote: Object.fromEntries(readings.map(({ note, tempC }) => [note, tempC])),
    wardrobe: {
      photoContentIdsByName: Object.fromEntries(
        items.map(item => [item.name, item.photoContentId]),
      ),
      wearCountsByName: Object.fromEntries(items.map(item => [item.name, item.wornDates.length])),
      savedOutfitCount: savedOutfitKeys.length,
      orphanedPaths: [],
    },
  };
}
