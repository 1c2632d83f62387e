import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import Thermometer from 'lucide-react-native/icons/thermometer';
import { Button } from '../../../components/Button';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { EmptyState } from '../../../components/states/EmptyState';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { LabeledAction } from '../../../types/action';
import { GOAL_PRESENTATIONS } from './goalPresentation';

const SMALL_ICONS = [
  ...Object.values(GOAL_PRESENTATIONS),
  { icon: Thermometer, color: ACCENT_COLORS.green },
];

interface EmptyReportStateProps {
  title: string;
  message: string;
  action: LabeledAction;
}

export function EmptyReportState({ title, message, action }: EmptyReportStateProps) {
  return (
    <ScreenScrollView>
      <EmptyState icon={ChartColumn} smallIcons={SMALL_ICONS} title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </ScreenScrollView>
  );
}
