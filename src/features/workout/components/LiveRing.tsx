import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { CloverMark } from '../../../components/CloverMark';
import { FittedText } from '../../../components/FittedText';
import { StatusPill } from '../../../components/StatusPill';
import { ThemedText } from '../../../components/ThemedText';
import { clampNumber } from '../../../utils/clampNumber';
import { calculateWorkoutPoints, WORKOUT_POINTS } from '../../steps/utils/blessingPoints';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { getLiveProgress, REWARD_MINUTES } from '../utils/liveProgress';
import { formatElapsedTime } from '../utils/workoutFormats';
import { getActiveSeconds } from '../utils/workoutSession';

const MIN_RING_SIZE = 176;
const MAX_RING_SIZE = 288;

/** Fills the height that the rest of the live screen leaves. */
export function LiveRing() {
  const [availableHeight, setAvailableHeight] = useState(MAX_RING_SIZE);
  const hasEarnedPoints = useSessionValue(
    session => calculateWorkoutPoints(getActiveSeconds(session)) > 0,
  );
  const condition = hasEarnedPoints ? 'when you save' : `at ${REWARD_MINUTES} minutes`;

  return (
    <>
      <View
        style={styles.area}
        onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
      >
        <View style={[StyleSheet.absoluteFill, styles.centered]}>
          <ElapsedTimeRing size={clampNumber(availableHeight, MIN_RING_SIZE, MAX_RING_SIZE)} />
        </View>
      </View>
      <View style={styles.centered}>
        <StatusPill
          label={`+${WORKOUT_POINTS} blessings ${condition}`}
          tone={hasEarnedPoints ? 'gold' : 'neutral'}
          icon={CloverMark}
        />
      </View>
    </>
  );
}

function ElapsedTimeRing({ size }: { size: number }) {
  const activeSeconds = useSessionValue(getActiveSeconds);
  const isPaused = useSessionValue(session => session.state === 'paused');
  const { fraction, caption } = useSessionValue(getLiveProgress);
  return (
    <ProgressRing label={caption} fraction={fraction} size={size} strokeWidth={size / 20}>
      <RingCaption text={isPaused ? 'Paused' : 'Elapsed'} isHighlighted={isPaused} />
      <FittedText
        text={formatElapsedTime(activeSeconds)}
        fontSize={size * 0.235}
        align="center"
        isTabular
      />
      <RingCaption text={caption} />
    </ProgressRing>
  );
}

interface RingCaptionProps {
  text: string;
  isHighlighted?: boolean;
}

const RingCaption = memo(function RingCaption({ text, isHighlighted }: RingCaptionProps) {
  return (
    <ThemedText
      variant="secondary"
      weight={isHighlighted ? 'semibold' : 'regular'}
      color={isHighlighted ? 'warning' : 'secondaryText'}
      align="center"
      maxFontSizeMultiplier={1.15}
    >
      {text}
    </ThemedText>
  );
});

const styles = StyleSheet.create({
  area: { flexGrow: 1, minHeight: MIN_RING_SIZE },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
