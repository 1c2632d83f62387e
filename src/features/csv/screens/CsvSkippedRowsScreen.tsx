import { ListRow } from '../../../components/lists/ListRow';
import { ImportListPage } from '../components/ImportListPage';
import { useImportPlan } from '../hooks/useImportPlan';
import type { SkipReason } from '../types';
import { formatSkippedRow } from '../utils/formatFields';

const REASON_LABELS: Record<SkipReason, string> = {
  income: 'Income',
  transfer: 'Transfer',
  noDate: 'No date',
  invalidDate: "Date can't be read",
  serialDate: 'Date saved as a number',
  unknownMonthName: 'Month not in English',
  futureDate: 'Future date',
  noAmount: 'No amount',
  notANumber: "Amount can't be read",
  tooManyDecimals: 'More than 2 decimals',
  tooLarge: 'Amount too large',
  extraCells: 'Too many cells',
  recorded: 'Already recorded',
};

export function CsvSkippedRowsScreen() {
  const { plan } = useImportPlan();
  return (
    <ImportListPage
      title="Skipped rows"
      description="These rows won't be imported. They're numbered as in a spreadsheet."
      items={plan?.skippedRows ?? []}
      renderRow={skippedRow =>
        plan && (
          <ListRow
            title={REASON_LABELS[skippedRow.reason]}
            value={`Row ${skippedRow.row.rowNumber}`}
            subtitle={formatSkippedRow(skippedRow, plan.format)}
          />
        )
      }
    />
  );
}
