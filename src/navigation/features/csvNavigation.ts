import { CsvCategoriesScreen } from '../../features/csv/screens/CsvCategoriesScreen';
import { CsvFormatScreen } from '../../features/csv/screens/CsvFormatScreen';
import { CsvImportScreen } from '../../features/csv/screens/CsvImportScreen';
import { CsvSkippedRowsScreen } from '../../features/csv/screens/CsvSkippedRowsScreen';
import type { FeatureNavigation } from '../types';

export const csvNavigation: FeatureNavigation = {
  stackScreens: [
    { name: 'CsvImport', getComponent: () => CsvImportScreen },
    { name: 'CsvFormat', getComponent: () => CsvFormatScreen },
    { name: 'CsvCategories', getComponent: () => CsvCategoriesScreen },
    { name: 'CsvSkippedRows', getComponent: () => CsvSkippedRowsScreen },
  ],
};
