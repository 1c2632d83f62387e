import { Grid } from '../../../components/Grid';
import { FigureTile } from '../../../components/FigureTile';
import { useServices } from '../../../hooks/useServices';
import { formatElapsedTime } from '../../../utils/durationFormats';
import type { Workout } from '../types';
import { explainMissingSteps } from '../utils/sensorMessages';
import { formatDistance, formatKcal, formatStepFigure } from '../utils/workoutFormats';
import { Footnote } from './Footnote';
import { METRIC_TILES } from './metricTiles';

export function WorkoutStats({ workout }: { workout: Workout }) {
  const { region } = useServices();
  const missingStepsText = explainMissingSteps(workout);
  return (
    <>
      <Grid columnCount={2}>
        <FigureTile {...METRIC_TILES.time} value={formatElapsedTime(workout.activeSeconds)} />
        <FigureTile {...METRIC_TILES.distance} {...formatDistance(workout.distanceM, region)} />
        <FigureTile {...METRIC_TILES.steps} {...formatStepFigure(workout.steps, region)} />
        <FigureTile {...METRIC_TILES.calories} {...formatKcal(workout.kcal, region)} />
      </Grid>
      {missingStepsText !== null && <Footnote text={missingStepsText} />}
    </>
  );
}
