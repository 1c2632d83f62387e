export type StepsRoutes = {
  Blessings: undefined;
  StepHistory: undefined;
};
