import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import { CloverMark } from '../../../components/CloverMark';
import { Grid } from '../../../components/Grid';
import { FigureTile } from '../../../components/FigureTile';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { isFeverish } from '../../readings/utils/feverRules';
import type { Report } from '../types';
import { formatTemperatureRange } from '../utils/reportFormats';

export function ReportMetricGrid({ report }: { report: Report }) {
  const { region } = useServices();
  const { isLargeText } = useResponsiveLayout();
  const temperatureRange = formatTemperatureRange(report, region);
  return (
    <Grid columnCount={isLargeText ? 1 : 2}>
      <FigureTile
        label="Workouts"
        value={formatNumber(report.totalWorkouts, region)}
        icon={Dumbbell}
        iconColor={ACCENT_COLORS.orange}
      />
      <FigureTile
        label="Active time"
        value={formatNumber(report.activeMin, region)}
        unit="min"
        icon={Timer}
        iconColor={ACCENT_COLORS.violet}
      />
      <FigureTile
        label="Temperature"
        value={temperatureRange ?? '—'}
        unit={temperatureRange ? '°C' : undefined}
        icon={Thermometer}
        iconColor={isFeverish(report.tempMax) ? ACCENT_COLORS.amber : ACCENT_COLORS.green}
      />
      <FigureTile
        label="Blessings"
        value={formatNumber(report.blessingPoints, region)}
        icon={CloverMark}
        iconColor={ACCENT_COLORS.amber}
      />
    </Grid>
  );
}
