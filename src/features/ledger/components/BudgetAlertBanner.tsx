import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Notice } from '../../../components/Notice';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useDatabaseMutation } from '../../../hooks/useDatabaseMutation';
import { formatDate } from '../../../utils/dateFormats';
import { toLocalMonth } from '../../../utils/dates';
import { dismissBudgetAlert } from '../service/budgetOperations';
import type { LedgerOverview } from '../service/readLedgerOverview';

export function BudgetAlertBanner({ overview }: { overview: LedgerOverview }) {
  const { month, alert, budget, totalCents } = overview;
  const isFinishedMonth = month < toLocalMonth(useCurrentDate());
  const { runMutation } = useDatabaseMutation(dismissBudgetAlert);
  const isOver = alert.alertedLevel === 'over';
  const isWarning = alert.alertedLevel === 'warn' && !isFinishedMonth;
  if (!(isOver || isWarning) || alert.dismissed || budget.limitCents === 0) return null;

  const overText = isFinishedMonth ? 'You went over' : "You're over";
  const warningText = `You've used ${Math.floor((totalCents * 100) / budget.limitCents)}% of`;

  return (
    <Notice
      tone={isOver ? 'danger' : 'warning'}
      icon={TriangleAlert}
      title={`${isOver ? overText : warningText} ${formatDate(month, 'MMMM')}'s budget`}
      onDismiss={() => runMutation(month)}
    />
  );
}
