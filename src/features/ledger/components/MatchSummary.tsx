import { SectionTitle } from '../../../components/lists/SectionTitle';
import { LiveRegion } from '../../../components/LiveRegion';
import { useServices } from '../../../hooks/useServices';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import type { SpendingTotal } from '../types';
import { formatExpenseCount } from '../utils/spendingFormats';

/** The count and the total of the expenses that a search or a filter matches. */
export function MatchSummary({ expenseCount, totalCents }: SpendingTotal) {
  const { region } = useServices();
  const formatMoney = useMoneyFormatter();
  const title =
    expenseCount > 0 ? formatExpenseCount(expenseCount, region) : 'No matching expenses';
  const detail = expenseCount > 0 ? `Total ${formatMoney(totalCents)}` : undefined;
  return (
    <LiveRegion spokenText={detail ? `${title}. ${detail}` : title}>
      <SectionTitle size="small" title={title} detail={detail} />
    </LiveRegion>
  );
}
