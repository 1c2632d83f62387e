import { BarChart } from '../../../components/charts/BarChart';
import type { ChartBar } from '../../../components/charts/ChartBar';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { LocalDate } from '../../../types/calendar';
import { formatDate } from '../../../utils/dateFormats';
import { getMonthRange, listDates } from '../../../utils/dates';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';
import { sumSpending } from '../utils/spendingTotals';

const LABELED_DAYS = [8, 16, 24];

function formatAxisLabel(date: LocalDate, dayOfMonth: number, dayCount: number) {
  if (dayOfMonth === 1) return formatDate(date, 'd MMM');
  return [...LABELED_DAYS, dayCount].includes(dayOfMonth) ? String(dayOfMonth) : undefined;
}

/** Shows only the selected category while there is one. */
export function DailySpendingChart({ overview }: { overview: LedgerOverview }) {
  const today = useCurrentDate();
  const formatMoney = useMoneyFormatter();
  const { filter, updateFilter } = useLedgerView();

  const bars = listDates(getMonthRange(overview.month)).map<ChartBar>((date, index, dates) => {
    const { totalCents } = sumSpending(overview.dailySpending, { ...filter, date });
    return {
      key: date,
      value: totalCents,
      description: `${formatDate(date, 'd MMMM')}: ${formatMoney(totalCents)}`,
      axisLabel: formatAxisLabel(date, index + 1, dates.length),
      isCurrent: date === today,
      isFuture: date > today && totalCents === 0,
    };
  });
  const highestBar = bars.reduce((highest, bar) => (bar.value > highest.value ? bar : highest));

  return (
    <BarChart
      summary={`Spending by day. Highest on ${highestBar.description}`}
      bars={bars}
      height={52}
      selectedKey={filter.date}
      onSelect={date => updateFilter({ date })}
    />
  );
}
