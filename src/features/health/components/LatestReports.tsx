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

interface LatestReportsProps {
  summaries: readonly ReportSummary[];
  /** Whether any steps, workout or reading is stored. Until then, no report has a due date. */
  hasReportData: boolean;
}

export function LatestReports({ summaries, hasReportData }: LatestReportsProps) {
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
            subtitle={
              hasReportData
                ? formatFirstReportMessage(REPORT_PERIODS, today)
                : 'They start after your first steps, workout or reading.'
            }
            leading={<IconCircle icon={CalendarClock} color={ACCENT_COLORS.blue} />}
          />
        )}
      </ListGroup>
    </>
  );
}
