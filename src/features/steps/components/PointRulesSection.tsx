import Footprints from 'lucide-react-native/icons/footprints';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SectionTitle } from '../../../components/lists/SectionTitle';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useServices } from '../../../hooks/useServices';
import {
  GOAL_MET_POINTS,
  MAX_DAILY_STEP_POINTS,
  MIN_REWARDED_WORKOUT_SECONDS,
  STEPS_PER_POINT,
  WORKOUT_POINTS,
} from '../utils/blessingPoints';
import { formatStepCount } from '../utils/stepFormats';
import { PointsRow } from './PointsRow';

export function PointRulesSection() {
  const { region } = useServices();
  return (
    <>
      <SectionTitle title="How points work" />
      <ListGroup>
        <PointsRow
          title={`Every ${formatStepCount(STEPS_PER_POINT, region)}`}
          subtitle={`Up to ${MAX_DAILY_STEP_POINTS} points a day`}
          icon={Footprints}
          color={ACCENT_COLORS.blue}
          points={1}
        />
        <PointsRow
          title="Meeting your step goal"
          subtitle="Once a day"
          icon={Target}
          color={ACCENT_COLORS.green}
          points={GOAL_MET_POINTS}
        />
        <PointsRow
          title="Each saved workout"
          subtitle={`${MIN_REWARDED_WORKOUT_SECONDS / 60} minutes or longer`}
          icon={Timer}
          color={ACCENT_COLORS.orange}
          points={WORKOUT_POINTS}
        />
      </ListGroup>
    </>
  );
}
