export interface SampleProfile {
  /** The length of the history, including today. */
  dayCount: number;
  expenseCount: number;
  itemCount: number;
  workoutCount: number;
  /** Uses the longest names and the largest figures that the app accepts. */
  usesExtremeValues?: boolean;
}

export const SAMPLE_PROFILES = {
  sample: { dayCount: 110, expenseCount: 200, itemCount: 13, workoutCount: 36 },
  baseline: { dayCount: 365, expenseCount: 5_000, itemCount: 100, workoutCount: 300 },
  large: { dayCount: 3_650, expenseCount: 50_000, itemCount: 1_000, workoutCount: 3_000 },
  extreme: {
    dayCount: 60,
    expenseCount: 60,
    itemCount: 13,
    workoutCount: 12,
    usesExtremeValues: true,
  },
} satisfies Record<string, SampleProfile>;

export const SCENARIO_NAMES = [
  'first-launch',
  'empty',
  'sample',
  'baseline',
  'large',
  'extreme',
] as const;

export type ScenarioName = (typeof SCENARIO_NAMES)[number];
