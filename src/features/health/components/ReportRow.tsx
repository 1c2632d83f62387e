import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/lists/ListRow';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import type { ReportSummary } from '../types';
import { formatReportSummary, formatReportTitle } from '../utils/reportFormats';

const PERIOD_ICONS = {
  week: { icon: CalendarRange, color: ACCENT_COLORS.blue },
  month: { icon: CalendarDays, color: ACCENT_COLORS.violet },
};

export function ReportRow({ summary }: { summary: ReportSummary }) {
  const navigation = useNavigation();
  const { region } = useServices();
  const today = useCurrentDate();
  const { isNarrow } = useResponsiveLayout();
  const { period, periodStart } = summary;
  return (
    <ListRow
      title={formatReportTitle(summary, today)}
      subtitle={formatReportSummary(summary, region)}
      leading={isNarrow ? undefined : <IconCircle {...PERIOD_ICONS[period]} />}
      hasChevron
      onPress={() => navigation.navigate('Report', { period, periodStart })}
    />
  );
}
