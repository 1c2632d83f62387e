import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StatusPill } from '../../../components/StatusPill';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import type { ReportPeriod } from '../types';

interface StepChangePillProps {
  changePercent: number;
  period: ReportPeriod;
}

export function StepChangePill({ changePercent, period }: StepChangePillProps) {
  const { region } = useServices();
  if (changePercent === 0) {
    return <StatusPill label={`Same as the ${period} before`} tone="neutral" icon={Equal} />;
  }

  const label = `${formatNumber(Math.abs(changePercent), region)}% on the ${period} before`;
  return changePercent > 0 ? (
    <StatusPill label={`Up ${label}`} tone="success" icon={TrendingUp} />
  ) : (
    <StatusPill label={`Down ${label}`} tone="neutral" icon={TrendingDown} />
  );
}
