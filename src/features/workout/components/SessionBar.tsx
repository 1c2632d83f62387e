import { useNavigation } from '@react-navigation/native';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { MODE_ICONS, MODE_TITLES } from '../../../constants/workoutModes';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../hooks/useTheme';
import { formatElapsedTime } from '../../../utils/durationFormats';
import { preventLineBreaks } from '../../../utils/text';
import { useRecorderValue, useSessionValue } from '../hooks/useWorkoutRecorder';
import { getSessionDistanceM } from '../utils/sessionDistance';
import { formatDistance, joinFigure } from '../utils/workoutFormats';
import { getActiveSeconds } from '../utils/workoutSession';
import { SESSION_STATE_TEXTS } from './sessionStateTexts';

/** The bar covers every tab's content, so its text grows less than other text. */
const MAX_FONT_SCALE = 1.2;

/** Shows the open workout above the tab bar, and returns to it when pressed. */
export function SessionBar() {
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const mode = useRecorderValue(({ session }) => session?.mode);
  const state = useRecorderValue(({ session }) => session?.state);
  if (!mode || !state) return null;

  return (
    <Touchable
      label={`Return to workout: ${MODE_TITLES[mode]}, ${SESSION_STATE_TEXTS[state]}`}
      onPress={() => navigation.navigate('LiveWorkout')}
      style={styles.bar}
    >
      <IconCircle {...MODE_ICONS[mode]} />
      <View style={styles.titles}>
        <ThemedText
          variant="secondary"
          weight="semibold"
          color="onFeatureCard"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {MODE_TITLES[mode]}
        </ThemedText>
        <StatusText />
      </View>
      <ElapsedTimeText />
      <ChevronUp size={20} color={colors.onFeatureCardSecondary} />
    </Touchable>
  );
}

function StatusText() {
  const { region } = useServices();
  const text = useSessionValue(session => {
    const stateText = SESSION_STATE_TEXTS[session.state];
    const distanceM = getSessionDistanceM(session);
    return distanceM
      ? `${stateText} · ${preventLineBreaks(joinFigure(formatDistance(distanceM, region)))}`
      : stateText;
  });
  return (
    <ThemedText
      variant="caption"
      color="onFeatureCardSecondary"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {text}
    </ThemedText>
  );
}

function ElapsedTimeText() {
  const activeSeconds = useSessionValue(getActiveSeconds);
  return (
    <ThemedText
      variant="headline"
      color="onFeatureCard"
      isTabular
      maxFontSizeMultiplier={MAX_FONT_SCALE}
    >
      {formatElapsedTime(activeSeconds)}
    </ThemedText>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: 6,
    paddingRight: SPACING.md,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.featureCard,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
  titles: { flex: 1 },
}));
