export type HealthRoutes = {
  Reports: undefined;
};
