export type CsvRoutes = {
  CsvImport: undefined;
  CsvFormat: undefined;
  CsvCategories: undefined;
  CsvSkippedRows: undefined;
};
