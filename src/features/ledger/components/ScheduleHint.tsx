import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { formatDayAndMonth } from '../../../utils/dateFormats';
import type { Schedule } from '../types';
import { describeRecurrence, listDueDates } from '../utils/recurrence';
import { formatExpenseCount } from '../utils/spendingFormats';
import { FormHint } from './FormHint';

export function ScheduleHint({ schedule }: { schedule: Schedule }) {
  const { region } = useServices();
  const today = useCurrentDate();
  const dueCount = listDueDates(schedule, today).length;
  const effectText =
    dueCount > 0
      ? `This also adds ${formatExpenseCount(dueCount, region)} already due`
      : `Next on ${formatDayAndMonth(schedule.nextDueDate, today)}`;
  const recurrenceText = describeRecurrence(schedule.frequency, schedule.anchorDate);
  return <FormHint text={`${recurrenceText}.\n${effectText}.`} />;
}
