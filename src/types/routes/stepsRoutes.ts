export type StepsRoutes = {
  Blessings: undefined;
};
