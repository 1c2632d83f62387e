import { ListGroup } from '../../../components/lists/ListGroup';
import { Sheet } from '../../../components/overlays/Sheet';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/dateFormats';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { toCategoryColumns } from '../utils/categoryRules';
import { formatExpenseCount, formatShare } from '../utils/spendingFormats';
import { ExpenseRow } from './ExpenseRow';

interface CategoryBreakdownSheetProps {
  overview: LedgerOverview;
  onClose: () => void;
}

/** Lists every slice of the pie. Pressing a row filters the list, as tapping its slice does. */
export function CategoryBreakdownSheet({ overview, onClose }: CategoryBreakdownSheetProps) {
  const { region } = useServices();
  const { updateFilter } = useLedgerView();
  return (
    <Sheet title={`${formatDate(overview.month, 'MMMM')} by category`} onClose={onClose}>
      <ListGroup>
        {overview.categorySpending.map(({ category, totalCents, expenseCount }) => (
          <ExpenseRow
            key={category.id}
            expense={{ amountCents: totalCents, note: '', ...toCategoryColumns(category) }}
            detail={formatExpenseCount(expenseCount, region)}
            caption={formatShare(totalCents, overview.totalCents)}
            onPress={() => {
              updateFilter({ categoryId: category.id, date: null });
              onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
