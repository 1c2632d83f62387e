import { HEALTH_SCHEMA } from './001/healthSchema';
import { LEDGER_SCHEMA } from './001/ledgerSchema';
import { PREFERENCES_SCHEMA } from './001/preferencesSchema';
import { READINGS_SCHEMA } from './001/readingsSchema';
import { STEPS_SCHEMA } from './001/stepsSchema';
import { WARDROBE_SCHEMA } from './001/wardrobeSchema';
import { WORKOUT_SCHEMA } from './001/workoutSchema';

export interface Migration {
  version: number;
  /** One SQL statement per element: the phone's driver ignores any text after the first. */
  statements: readonly string[];
}

/** In ascending `version` order. A released migration is never edited. */
export const MIGRATIONS: readonly Migration[] = [
  {
    version: 1,
    statements: [
      ...PREFERENCES_SCHEMA,
      ...READINGS_SCHEMA,
      ...WORKOUT_SCHEMA,
      ...STEPS_SCHEMA,
      ...LEDGER_SCHEMA,
      ...WARDROBE_SCHEMA,
      ...HEALTH_SCHEMA,
    ],
  },
];
