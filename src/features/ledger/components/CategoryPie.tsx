import { PieChart } from '../../../components/charts/PieChart';
import { FittedText } from '../../../components/FittedText';
import { ThemedText } from '../../../components/ThemedText';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { formatShare } from '../utils/spendingFormats';

const PIE_SIZE = 124;

export function CategoryPie({ overview }: { overview: LedgerOverview }) {
  const { region } = useServices();
  const formatMoney = useMoneyFormatter();
  const { filter, updateFilter } = useLedgerView();

  const { categorySpending, expenseCount } = overview;
  const selection = categorySpending.find(({ category }) => category.id === filter.categoryId);
  const shareTexts = categorySpending.map(
    ({ category, totalCents }) =>
      `${category.name} ${formatShare(totalCents, overview.totalCents)}`,
  );

  return (
    <PieChart
      summary={`Spending by category: ${shareTexts.join(', ')}`}
      size={PIE_SIZE}
      slices={categorySpending.map(({ category, totalCents }) => ({
        key: category.id,
        value: totalCents,
        color: category.color,
      }))}
      selectedKey={selection?.category.id ?? null}
      onSelect={categoryId => updateFilter({ categoryId })}
    >
      <FittedText
        text={selection ? formatMoney(selection.totalCents) : formatNumber(expenseCount, region)}
        variant="heading"
        align="center"
      />
      <ThemedText variant="caption" color="secondaryText" allowFontScaling={false}>
        {selection
          ? formatShare(selection.totalCents, overview.totalCents)
          : pluralizeNoun(expenseCount, 'expense')}
      </ThemedText>
    </PieChart>
  );
}
