import { useState } from 'react';
import { BarChart } from '../../../components/charts/BarChart';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { sumNumbers } from '../../../utils/sumNumbers';
import { pluralizeNoun } from '../../../utils/text';
import type { StepDay } from '../types';
import { createDailyBars } from '../utils/stepChartBars';
import { formatStepCount } from '../utils/stepFormats';

interface StepDaysChartProps {
  /** A week or a month of consecutive days. The goal line is that of the last one. */
  days: readonly StepDay[];
  height?: number;
}

export function StepDaysChart({ days, height = 72 }: StepDaysChartProps) {
  const { region } = useServices();
  const today = useCurrentDate();
  const [selectedDate, setSelectedDate] = useState<string | null>(null);

  const total = formatStepCount(sumNumbers(days.map(day => day.steps)), region);
  const goalDayCount = days.filter(day => day.isGoalMet).length;
  return (
    <BarChart
      summary={`Steps by day: ${total} in total, goal met on ${goalDayCount} ${pluralizeNoun(goalDayCount, 'day')}`}
      bars={createDailyBars(days, today, region)}
      height={height}
      goalValue={days.at(-1)?.goalSteps}
      selectedKey={selectedDate}
      onSelect={setSelectedDate}
    />
  );
}
