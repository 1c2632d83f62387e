import type { LocalDate, Timestamp } from '../../types/calendar';
import type { Goal } from '../goals/types';
import type { Reading, TemperatureRange } from '../readings/types';
import type { StepDay } from '../steps/types';

export interface GoalProgress {
  goal: Goal;
  /** Today's steps, or this week's workouts or active minutes. */
  currentValue: number;
  /** Per day or per week, like the goal. 0 without recent data. */
  recentAverage: number;
}

/** Everything that the advice rules depend on. */
export interface AdviceInput {
  today: LocalDate;
  /** The seven finished days and today, oldest first. */
  stepDays: readonly StepDay[];
  latestWorkoutDate: LocalDate | null;
  /** The readings of the last 48 hours, newest first. */
  recentReadings: readonly Pick<Reading, 'date' | 'tempC' | 'feeling'>[];
}

/** A rule that holds, with the figures that its text quotes. */
export type AdviceMatch =
  | { ruleId: 'rest'; readingDate: LocalDate; feverTempC: number | null }
  | { ruleId: 'near_goal'; remainingSteps: number }
  | { ruleId: 'low_average'; averageSteps: number }
  | { ruleId: 'no_workout'; daysSinceWorkout: number | null }
  | { ruleId: 'goal_praise'; goalDayCount: number };

export type AdviceRuleId = AdviceMatch['ruleId'];

export interface Advice {
  generatedOn: LocalDate;
  ruleId: AdviceRuleId;
  title: string;
  text: string;
}

/** Rest is never a notification, because it would reveal an illness on a locked phone. */
export type PromptRuleId = Exclude<AdviceRuleId, 'rest'>;

/** The advice notification of one date. */
export interface AdvicePrompt {
  date: LocalDate;
  ruleId: PromptRuleId;
  deliveryTime: Timestamp;
}

export type ReportPeriod = 'week' | 'month';

/** What a list shows of a report. */
export interface ReportSummary {
  id: string;
  period: ReportPeriod;
  periodStart: LocalDate;
  /** Over the days that have step data, or `null` if none has. */
  avgSteps: number | null;
  totalWorkouts: number;
  readingCount: number;
}

/** Calculated over the days that have step data. */
export interface StepMetrics {
  totalSteps: number;
  stepDayCount: number;
  goalDayCount: number;
  goalHitRate: number;
  bestDay: StepDay;
}

export interface Report extends ReportSummary, TemperatureRange {
  days: StepDay[];
  /** `null` if no day has step data. */
  stepMetrics: StepMetrics | null;
  /** The change of `avgSteps` from the period before, or `null` if either has no step data. */
  changePercent: number | null;
  activeMin: number;
  blessingPoints: number;
}
