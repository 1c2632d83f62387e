import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { MODE_ICONS } from '../../../constants/workoutModes';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { MODE_NOUNS } from '../utils/workoutModes';
import { SESSION_STATE_TEXTS } from './sessionStateTexts';

/** Replaces the modes and Start while a workout is open. */
export function SessionCard() {
  const navigation = useNavigation();
  const mode = useSessionValue(session => session.mode);
  const state = useSessionValue(session => session.state);
  const { colors } = useTheme();
  const { isLargeText, isNarrow } = useResponsiveLayout();
  const { icon: ModeIcon } = MODE_ICONS[mode];

  return (
    <Card variant="feature" style={styles.card}>
      {!isLargeText && !isNarrow && (
        <View aria-hidden style={styles.watermark}>
          <ModeIcon size={120} color={colors.primary} />
        </View>
      )}
      <ThemedText variant="secondary" weight="medium" color="onFeatureCardSecondary">
        Your {MODE_NOUNS[mode]}
      </ThemedText>
      <ThemedText variant="title" color="onFeatureCard">
        {SESSION_STATE_TEXTS[state]}
      </ThemedText>
      <Button
        label={state === 'finished' ? 'Review and save' : 'Open workout'}
        variant="inverse"
        size="small"
        onPress={() => navigation.navigate('LiveWorkout')}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20 },
  watermark: { position: 'absolute', top: SPACING.lg, right: SPACING.md, opacity: 0.45 },
  button: { alignSelf: 'flex-start', marginTop: SPACING.lg },
});
