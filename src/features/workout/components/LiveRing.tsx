import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressRing } from '../../../components/charts/ProgressRing';
import { FittedText } from '../../../components/FittedText';
import { ThemedText } from '../../../components/ThemedText';
import { clampNumber } from '../../../utils/clampNumber';
import { formatElapsedTime } from '../../../utils/durationFormats';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { getLiveProgress } from '../utils/liveProgress';
import { getActiveSeconds } from '../utils/workoutSession';

const MIN_RING_SIZE = 176;
const MAX_RING_SIZE = 288;

/** Fills the height that the rest of the live screen leaves. */
export function LiveRing() {
  const [availableHeight, setAvailableHeight] = useState(MAX_RING_SIZE);
  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent }) => setAvailableHeight(nativeEvent.layout.height)}
    >
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <ElapsedTimeRing size={clampNumber(availableHeight, MIN_RING_SIZE, MAX_RING_SIZE)} />
      </View>
    </View>
  );
}

function ElapsedTimeRing({ size }: { size: number }) {
  const activeSeconds = useSessionValue(getActiveSeconds);
  const isPaused = useSessionValue(session => session.state === 'paused');
  const { fraction, caption } = useSessionValue(getLiveProgress);
  return (
    <ProgressRing label={caption} fraction={fraction} size={size} strokeWidth={size / 20}>
      <RingCaption text={isPaused ? 'Paused' : 'Elapsed'} isHighlighted={isPaused} />
      <View style={styles.elapsedTime}>
        <FittedText
          text={formatElapsedTime(activeSeconds)}
          fontSize={size * 0.235}
          align="center"
          isTabular
        />
      </View>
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
  elapsedTime: { width: '90%' },
  centered: { alignItems: 'center', justifyContent: 'center' },
});
