import { useState } from 'react';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/overlays/Sheet';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { QueryContent } from '../../../components/states/QueryContent';
import { ThemedText } from '../../../components/ThemedText';
import type { LocalMonth } from '../../../types/calendar';
import { formatDate, formatMonth } from '../../../utils/dateFormats';
import { shiftMonth } from '../../../utils/dates';
import { useLedgerView } from '../hooks/useLedgerView';
import { useSpendingTrend } from '../hooks/useSpendingTrend';
import { TREND_MONTH_COUNT } from '../service/readSpendingTrend';
import { MonthGrid } from './MonthGrid';
import { SpendingTrendChart } from './SpendingTrendChart';

/** The twelve-month chart. A bar selects its month, and a tile or the footer opens one. */
export function SpendingTrendSheet({ onClose }: { onClose: () => void }) {
  const { month, currentMonth, showMonth } = useLedgerView();
  const [targetMonth, setTargetMonth] = useState(month);
  const [isBarSelected, setIsBarSelected] = useState(false);
  const query = useSpendingTrend(targetMonth, currentMonth);

  function selectBar(barMonth: LocalMonth | null) {
    setIsBarSelected(barMonth !== null);
    if (barMonth) setTargetMonth(barMonth);
  }

  function openMonth(nextMonth: LocalMonth) {
    showMonth(nextMonth);
    onClose();
  }

  return (
    <Sheet
      title="Spending by month"
      onClose={onClose}
      footer={
        !query.isError && (
          <Button
            label={`Go to ${formatMonth(targetMonth)}`}
            onPress={() => openMonth(targetMonth)}
          />
        )
      }
    >
      <QueryContent query={query} skeletonHeights={[44, 210, 172]} isInline>
        {trend => (
          <>
            <PeriodSwitcher
              periodName="year"
              hasNext={shiftMonth(targetMonth, TREND_MONTH_COUNT) <= currentMonth}
              onShift={yearOffset =>
                setTargetMonth(shiftMonth(targetMonth, yearOffset * TREND_MONTH_COUNT))
              }
            >
              <ThemedText weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
                {`${formatDate(trend.startMonth, 'MMM yyyy')} – ${formatDate(trend.endMonth, 'MMM yyyy')}`}
              </ThemedText>
            </PeriodSwitcher>
            <SpendingTrendChart
              trend={trend}
              selectedMonth={isBarSelected ? targetMonth : null}
              onSelect={selectBar}
            />
            <MonthGrid trend={trend} selectedMonth={targetMonth} onPress={openMonth} />
          </>
        )}
      </QueryContent>
    </Sheet>
  );
}
