import { StyleSheet, View } from 'react-native';
import { CloverMark } from '../../../components/CloverMark';
import { StatusPill } from '../../../components/StatusPill';
import { calculateWorkoutPoints, WORKOUT_POINTS } from '../../steps/utils/blessingPoints';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { REWARD_MINUTES } from '../utils/liveProgress';
import { getActiveSeconds } from '../utils/workoutSession';

export function BlessingPill() {
  const hasEarnedPoints = useSessionValue(
    session => calculateWorkoutPoints(getActiveSeconds(session)) > 0,
  );
  const condition = hasEarnedPoints ? 'when you save' : `at ${REWARD_MINUTES} minutes`;
  return (
    <View style={styles.row}>
      <StatusPill
        label={`+${WORKOUT_POINTS} blessings ${condition}`}
        tone={hasEarnedPoints ? 'gold' : 'neutral'}
        icon={CloverMark}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { alignItems: 'center' } });
