import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { TitledSection } from '../../../components/lists/TitledSection';
import { formatDate } from '../../../utils/dateFormats';
import { CategoryBadge } from '../../ledger/components/CategoryBadge';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { ImportPlan } from '../types';

const SAMPLE_COUNT = 3;

export function ExpenseSamples({ plan: { expenses, categoryMappings } }: { plan: ImportPlan }) {
  const formatMoney = useMoneyFormatter();
  return (
    <TitledSection title={expenses.length > SAMPLE_COUNT ? 'The first few' : 'Expenses'}>
      <ListGroup>
        {expenses.slice(0, SAMPLE_COUNT).map(expense => {
          const category = categoryMappings.find(
            mapping => mapping.sourceName === expense.sourceCategoryName,
          )?.category;
          return (
            category && (
              <ListRow
                key={expense.row.rowNumber}
                title={expense.note || category.name}
                subtitle={expense.note && category.name}
                valueCaption={formatDate(expense.date, 'd MMM yyyy')}
                leading={<CategoryBadge icon={category.icon} color={category.color} />}
                value={formatMoney(expense.amountCents)}
              />
            )
          );
        })}
      </ListGroup>
    </TitledSection>
  );
}
