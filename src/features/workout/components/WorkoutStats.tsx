import { Grid } from '../../../components/Grid';
import { MetricTile } from '../../../components/MetricTile';
import { useServices } from '../../../hooks/useServices';
import type { Workout } from '../types';
import { explainMissingSteps } from '../utils/sensorMessages';
import {
  formatDistance,
  formatElapsedTime,
  formatKcal,
  formatSteps,
} from '../utils/workoutFormats';
import { Footnote } from './Footnote';
import { METRIC_TILES } from './metricTiles';

export function WorkoutStats({ workout }: { workout: Workout }) {
  const { region } = useServices();
  const missingStepsText = explainMissingSteps(workout);
  return (
    <>
      <Grid columnCount={2}>
        <MetricTile {...METRIC_TILES.time} value={formatElapsedTime(workout.activeSeconds)} />
        <MetricTile {...METRIC_TILES.distance} {...formatDistance(workout.distanceM, region)} />
        <MetricTile {...METRIC_TILES.steps} {...formatSteps(workout.steps, region)} />
        <MetricTile {...METRIC_TILES.calories} {...formatKcal(workout.kcal, region)} />
      </Grid>
      {missingStepsText !== null && <Footnote text={missingStepsText} />}
    </>
  );
}
