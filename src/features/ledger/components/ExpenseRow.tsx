import { ListRow } from '../../../components/lists/ListRow';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { CategoryColumns, ExpenseDetails } from '../types';
import { CategoryBadge } from './CategoryBadge';

interface ExpenseRowProps {
  expense: ExpenseDetails & CategoryColumns;
  /** Follows the category in the subtitle. */
  detail?: string;
  /** Shown under the amount. */
  caption?: string;
  onPress: () => void;
}

/** The category is the title of an expense without a note. */
export function ExpenseRow({ expense, detail, caption, onPress }: ExpenseRowProps) {
  const formatMoney = useMoneyFormatter();
  const { amountCents, note, categoryName, categoryColor, categoryIcon } = expense;
  return (
    <ListRow
      title={note || categoryName}
      subtitle={[note && categoryName, detail].filter(Boolean).join(' · ')}
      leading={<CategoryBadge icon={categoryIcon} color={categoryColor} />}
      value={formatMoney(amountCents)}
      valueCaption={caption}
      onPress={onPress}
    />
  );
}
