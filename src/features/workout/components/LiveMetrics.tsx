import { Grid } from '../../../components/Grid';
import { FigureTile } from '../../../components/FigureTile';
import type { WorkoutMode } from '../../../constants/workoutModes';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import type { Region } from '../../../services/Region';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import type { WorkoutSession } from '../types';
import { getSessionDistanceM } from '../utils/sessionDistance';
import {
  formatDistance,
  formatKcal,
  formatPace,
  formatStepFigure,
  type Figure,
} from '../utils/workoutFormats';
import { calculateKcal } from '../utils/workoutModes';
import { getActiveSeconds } from '../utils/workoutSession';
import { METRIC_TILES } from './metricTiles';

type LiveMetricName = 'distance' | 'pace' | 'speed' | 'steps' | 'calories';

export function LiveMetrics({ mode }: { mode: WorkoutMode }) {
  return (
    <Grid columnCount={2}>
      <LiveMetricTile name="distance" />
      <LiveMetricTile name={mode === 'cycling' ? 'speed' : 'pace'} />
      <LiveMetricTile name="steps" />
      <LiveMetricTile name="calories" />
    </Grid>
  );
}

function LiveMetricTile({ name }: { name: LiveMetricName }) {
  const { region } = useServices();
  const { isShort } = useResponsiveLayout();
  const figure = useSessionValue(session => formatMetric(name, session, region));
  return <FigureTile {...METRIC_TILES[name]} {...figure} size={isShort ? 'regular' : 'large'} />;
}

function formatMetric(name: LiveMetricName, session: WorkoutSession, region: Region): Figure {
  const activeSeconds = getActiveSeconds(session);
  switch (name) {
    case 'distance':
      return formatDistance(getSessionDistanceM(session), region);
    case 'pace':
    case 'speed':
      return formatPace(session.mode, activeSeconds, getSessionDistanceM(session), region);
    case 'steps':
      return formatStepFigure(session.steps, region);
    case 'calories':
      return formatKcal(calculateKcal(session.mode, session.weightKg, activeSeconds), region);
  }
}
