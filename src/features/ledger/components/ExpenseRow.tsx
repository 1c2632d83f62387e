import { ListRow } from '../../../components/lists/ListRow';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { CategoryColumns, ExpenseDetails } from '../types';
import { CategoryBadge } from './CategoryBadge';

/** On a narrow screen, a longer amount leaves too little width for both the badge and the note. */
const MAX_SHORT_AMOUNT_LENGTH = 9;

interface ExpenseRowProps {
  /** One expense, or the sum of a category's expenses. */
  expense: Pick<ExpenseDetails, 'amountCents' | 'note'> & CategoryColumns;
  /** Follows the category in the subtitle. */
  detail?: string;
  /** Shown under the amount. */
  caption?: string;
  onPress?: () => void;
}

/** The category is the title of an expense without a note. */
export function ExpenseRow({ expense, detail, caption, onPress }: ExpenseRowProps) {
  const formatMoney = useMoneyFormatter();
  const { isNarrow } = useResponsiveLayout();
  const { amountCents, note, categoryName, categoryColor, categoryIcon } = expense;
  const amountText = formatMoney(amountCents);
  const hasBadge = !isNarrow || amountText.length <= MAX_SHORT_AMOUNT_LENGTH;

  return (
    <ListRow
      title={note || categoryName}
      subtitle={[note && categoryName, detail].filter(Boolean).join(' · ')}
      leading={hasBadge && <CategoryBadge icon={categoryIcon} color={categoryColor} />}
      value={amountText}
      valueCaption={caption}
      onPress={onPress}
    />
  );
}
