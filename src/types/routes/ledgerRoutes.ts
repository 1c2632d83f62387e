export type LedgerRoutes = {
  Categories: undefined;
};
