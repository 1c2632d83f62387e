import type { LocalMonth } from '../calendar';

export type StepsRoutes = {
  Blessings: undefined;
  /** Opens on `month`, or else on the current week. */
  StepHistory: { month: LocalMonth } | undefined;
};
