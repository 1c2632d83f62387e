import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { formatDate } from '../../../utils/dateFormats';
import { ExpenseRow } from '../../ledger/components/ExpenseRow';
import { toCategoryColumns } from '../../ledger/utils/categoryRules';
import type { ImportPlan } from '../types';

const SAMPLE_COUNT = 3;

export function ExpenseSamples({ plan: { expenses, categoryMappings } }: { plan: ImportPlan }) {
  return (
    <TitledSection title={expenses.length > SAMPLE_COUNT ? 'The first few' : 'Expenses'}>
      <ListGroup>
        {expenses.slice(0, SAMPLE_COUNT).map(expense => {
          const category = categoryMappings.find(
            mapping => mapping.sourceName === expense.sourceCategoryName,
          )?.category;
          return (
            category && (
              <ExpenseRow
                key={expense.row.rowNumber}
                expense={{ ...expense, ...toCategoryColumns(category) }}
                caption={formatDate(expense.date, 'd MMM yyyy')}
              />
            )
          );
        })}
      </ListGroup>
    </TitledSection>
  );
}
