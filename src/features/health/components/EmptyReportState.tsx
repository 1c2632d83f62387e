import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { EmptyState } from '../../../components/states/EmptyState';
import { ACCENT_COLORS } from '../../../constants/colors';
import { GOAL_PRESENTATIONS } from './goalPresentation';

const SMALL_ICONS = [
  ...Object.values(GOAL_PRESENTATIONS),
  { icon: Thermometer, color: ACCENT_COLORS.green },
];

export function EmptyReportState({ title, message }: { title: string; message: string }) {
  return (
    <ScreenScrollView>
      <EmptyState icon={ChartColumn} smallIcons={SMALL_ICONS} title={title} message={message} />
    </ScreenScrollView>
  );
}
