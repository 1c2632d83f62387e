export type ReadingsRoutes = {
  ReadingsHistory: undefined;
};
