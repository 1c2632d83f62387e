import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { ReportSummary } from '../types';
import { formatFirstReportMessage } from '../utils/reportFormats';
import { REPORT_PERIODS } from '../utils/reportPeriods';
import { ReportRow } from './ReportRow';

export function LatestReports({ summaries }: { summaries: readonly ReportSummary[] }) {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const hasReports = summaries.length > 0;
  const seeAllAction = {
    label: 'See all',
    accessibleName: 'See all reports',
    onPress: () => navigation.navigate('Reports'),
  };

  return (
    <>
      <SectionTitle title="Reports" action={hasReports ? seeAllAction : undefined} />
      <ListGroup>
        {hasReports ? (
          summaries.map(summary => <ReportRow key={summary.id} summary={summary} />)
        ) : (
          <ListRow
            title="No reports yet"
            subtitle={formatFirstReportMessage(REPORT_PERIODS, today)}
            leading={<IconCircle icon={CalendarClock} color={ACCENT_COLORS.blue} />}
          />
        )}
      </ListGroup>
    </>
  );
}
