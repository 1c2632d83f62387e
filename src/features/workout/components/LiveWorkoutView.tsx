import Flag from 'lucide-react-native/icons/flag';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { MODE_TITLES } from '../../../constants/workoutModes';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useSessionActions } from '../hooks/useSessionActions';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { BlessingPill } from './BlessingPill';
import { GpsPill } from './GpsPill';
import { LiveMetrics } from './LiveMetrics';
import { LiveRing } from './LiveRing';
import { MissingTimeNotice } from './MissingTimeNotice';
import { SensorFootnotes } from './SensorFootnotes';
import { SessionHeader } from './SessionHeader';

/** Each figure subscribes to the recorder itself, so a timer tick does not render this view. */
export function LiveWorkoutView() {
  const mode = useSessionValue(session => session.mode);
  const isPaused = useSessionValue(session => session.state === 'paused');
  const { pauseWorkout, resumeWorkout, finishWorkout } = useSessionActions();
  // A short screen gives its height to the figures, so that none needs scrolling.
  const { isShort } = useResponsiveLayout();

  return (
    <Screen
      header={<SessionHeader title={MODE_TITLES[mode]} actions={<GpsPill />} />}
      footer={
        <View style={[styles.controls, !isShort && styles.tallControls]}>
          <Button
            label="Finish"
            icon={Flag}
            variant="neutral"
            onPress={finishWorkout}
            style={styles.control}
          />
          <Button
            label={isPaused ? 'Resume' : 'Pause'}
            icon={isPaused ? Play : Pause}
            onPress={isPaused ? resumeWorkout : pauseWorkout}
            style={[styles.control, styles.mainControl]}
          />
        </View>
      }
    >
      <ScreenScrollView>
        <MissingTimeNotice />
        <LiveRing />
        {!isShort && <BlessingPill />}
        <LiveMetrics mode={mode} />
        <SensorFootnotes />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', gap: SPACING.md },
  tallControls: { minHeight: 62 },
  control: { minWidth: '36%', borderRadius: RADIUS.pill },
  mainControl: { flex: 1, paddingHorizontal: SPACING.sm },
});
