import type { AlertLevel, Budget } from '../types';

const ALERT_SEVERITIES: Record<AlertLevel, number> = { none: 0, warn: 1, over: 2 };

export function calculateAlertLevel(
  totalCents: number,
  { limitCents, alertPercent }: Budget,
): AlertLevel {
  if (limitCents === 0) return 'none';
  if (totalCents > limitCents) return 'over';
  return totalCents * 100 >= limitCents * alertPercent ? 'warn' : 'none';
}

export function isHigherAlertLevel(level: AlertLevel, previousLevel: AlertLevel): boolean {
  return ALERT_SEVERITIES[level] > ALERT_SEVERITIES[previousLevel];
}
