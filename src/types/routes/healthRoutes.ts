import type { LocalDate } from '../calendar';

export type HealthRoutes = {
  Reports: undefined;
  Report: { period: 'week' | 'month'; periodStart: LocalDate };
};
