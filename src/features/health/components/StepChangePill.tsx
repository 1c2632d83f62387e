import Equal from 'lucide-react-native/icons/equal';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { StatusPill } from '../../../components/StatusPill';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';

interface StepChangePillProps {
  changePercent: number;
  previousPeriodName: string;
}

export function StepChangePill({ changePercent, previousPeriodName }: StepChangePillProps) {
  const { region } = useServices();
  if (changePercent === 0) {
    return <StatusPill label={`Same as ${previousPeriodName}`} tone="neutral" icon={Equal} />;
  }

  const label = `${formatNumber(Math.abs(changePercent), region)}% on ${previousPeriodName}`;
  return changePercent > 0 ? (
    <StatusPill label={`Up ${label}`} tone="success" icon={TrendingUp} />
  ) : (
    <StatusPill label={`Down ${label}`} tone="neutral" icon={TrendingDown} />
  );
}
