import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { Sheet } from '../../../components/overlays/Sheet';
import { useServices } from '../../../hooks/useServices';
import { formatDate } from '../../../utils/dateFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { formatExpenseCount, formatShare } from '../utils/spendingFormats';
import { CategoryBadge } from './CategoryBadge';

interface CategoryBreakdownSheetProps {
  overview: LedgerOverview;
  onClose: () => void;
}

/** Lists every slice of the pie. Pressing a row filters the list, as tapping its slice does. */
export function CategoryBreakdownSheet({ overview, onClose }: CategoryBreakdownSheetProps) {
  const { region } = useServices();
  const formatMoney = useMoneyFormatter();
  const { updateFilter } = useLedgerView();
  return (
    <Sheet title={`${formatDate(overview.month, 'MMMM')} by category`} onClose={onClose}>
      <ListGroup>
        {overview.categorySpending.map(({ category, totalCents, expenseCount }) => (
          <ListRow
            key={category.id}
            title={category.name}
            subtitle={formatExpenseCount(expenseCount, region)}
            leading={<CategoryBadge icon={category.icon} color={category.color} />}
            value={formatMoney(totalCents)}
            valueCaption={formatShare(totalCents, overview.totalCents)}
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
