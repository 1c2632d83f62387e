export type CsvRoutes = {
  CsvImport: undefined;
};
