import { parseISO } from 'date-fns/parseISO';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useServices } from '../../../hooks/useServices';
import { getTrailingRange } from '../../../utils/dates';
import { listReadingsSince } from '../service/readingRepository';
import { createDateLabels, createTemperaturePoints } from '../utils/temperatureChart';

/** Reads the chart of the `dayCount` days that end today. */
export function useTemperatureChart(dayCount: number) {
  const { region } = useServices();
  const range = getTrailingRange(useCurrentDate(), dayCount);
  return useDatabaseQuery(
    ['temperatureChart', range],
    async database => {
      const readings = await listReadingsSince(database, parseISO(range.startDate).toISOString());
      return {
        points: createTemperaturePoints(readings, range, region),
        axisLabels: createDateLabels(range),
      };
    },
    { keepsPreviousData: true },
  );
}
