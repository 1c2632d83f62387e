import { useState } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { formatDayCount } from '../../../utils/text';
import type { StepDay } from '../types';
import { createDailyBars } from '../utils/stepChartBars';
import { formatStepCount } from '../utils/stepFormats';
import { summarizeStepDays } from '../utils/summarizeStepDays';

interface StepDaysChartProps {
  /** A week or a month of consecutive days. The goal line is that of the last one. */
  days: readonly StepDay[];
  height?: number;
}

export function StepDaysChart({ days, height = 68 }: StepDaysChartProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const { totalSteps, goalDayCount } = summarizeStepDays(days);
  return (
    <BarChart
      summary={`Steps by day: ${formatStepCount(totalSteps, region)} in total, goal met on ${formatDayCount(goalDayCount)}`}
      bars={createDailyBars(days, today, region)}
      height={height}
      goalValue={days.at(-1)?.goalSteps}
      selectedKey={selectedDate}
      onSelect={setSelectedDate}
    />
  );
}
