import { calculateAlertLevel } from '../budgetAlertRules';
import { calculateBudgetPace, getBudgetStatus } from '../budgetProgress';

function createFigures(totalCents: number, limitCents: number, upcomingCents = 0) {
  return { month: '2027-01', budget: { limitCents, alertPercent: 80 }, totalCents, upcomingCents };
}

describe('calculateAlertLevel', () => {
  test.each([
    [54_999, 'none'],
    [55_000, 'warn'],
    [100_000, 'warn'],
    [100_001, 'over'],
  ])('rates %i of 100000 cents at 55%% as "%s"', (totalCents, expectedLevel) => {
    expect(calculateAlertLevel(totalCents, { limitCents: 100_000, alertPercent: 55 })).toBe(
      expectedLevel,
    );
  });

  test('returns "none" when limitCents is 0', () => {
    expect(calculateAlertLevel(500, { limitCents: 0, alertPercent: 80 })).toBe('none');
  });
});

describe('calculateBudgetPace', () => {
  test('divides the remainder over the remaining days, including today', () => {
    expect(calculateBudgetPace(createFigures(128_450, 200_000), '2027-01-21')).toMatchObject({
      remainingDayCount: 11,
      dailyAllowanceCents: 6_504,
    });
  });

  test('subtracts upcomingCents from the allowance', () => {
    const pace = calculateBudgetPace(createFigures(50_000, 100_000, 30_000), '2027-01-30');

    expect(pace?.dailyAllowanceCents).toBe(10_000);
  });

  test('allows 0 when upcomingCents exceeds the remainder', () => {
    const pace = calculateBudgetPace(createFigures(90_000, 100_000, 30_000), '2027-01-30');

    expect(pace?.dailyAllowanceCents).toBe(0);
  });
});

describe('getBudgetStatus', () => {
  test.each([
    [21_000, '2027-01-21', 'onTrack'],
    [21_001, '2027-01-21', 'abovePace'],
    [24_800, '2027-01-21', 'nearLimit'],
    [24_800, '2027-01-30', 'onTrack'],
    [31_001, '2027-01-31', 'over'],
    [31_000, '2027-02-01', 'withinBudget'],
  ])('rates %i of 31000 cents on %s as "%s"', (totalCents, today, expectedStatus) => {
    expect(getBudgetStatus(createFigures(totalCents, 31_000), today)).toBe(expectedStatus);
  });
});
