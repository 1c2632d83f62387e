import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { PeriodSwitcher } from '../../../components/PeriodSwitcher';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { formatDate, formatMonth } from '../../../utils/dateFormats';
import { shiftMonth, toLocalMonth } from '../../../utils/dates';
import { useLedgerView } from '../hooks/useLedgerView';
import type { LedgerOverview } from '../service/readLedgerOverview';

const CONTROL_GAP = 6;

/** The row's width without the month's title, and the width of one character of that title. */
const FIXED_WIDTH = 290;
const CHARACTER_WIDTH = 8;

interface LedgerToolbarProps {
  overview: LedgerOverview;
  onMonthPress: () => void;
  onBudgetPress: () => void;
}

export function LedgerToolbar({ overview, onMonthPress, onBudgetPress }: LedgerToolbarProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { windowWidth, fontScale } = useResponsiveLayout();
  const { month, currentMonth, showMonth } = useLedgerView();

  const fullTitle = formatMonth(month);
  const inlineTitle = [fullTitle, formatDate(month, 'MMM yyyy')].find(
    title => (FIXED_WIDTH + title.length * CHARACTER_WIDTH) * fontScale <= windowWidth,
  );
  const isInline = inlineTitle !== undefined;
  // After travel to the west, the latest expense can be in next month.
  const latestMonth = toLocalMonth(overview.latestExpenseDate ?? currentMonth);

  return (
    <View style={styles.toolbar}>
      <View style={isInline ? styles.growingCell : styles.fullWidthCell}>
        <View style={styles.switcherBackground} />
        <PeriodSwitcher
          periodName="month"
          hasNext={month < currentMonth || month < latestMonth}
          onShift={monthOffset => showMonth(shiftMonth(month, monthOffset))}
          style={styles.switcher}
        >
          <Touchable
            label={fullTitle}
            accessibilityHint="Shows spending by month"
            onPress={onMonthPress}
            style={styles.title}
          >
            <ThemedText variant="secondary" weight="semibold" maxFontSizeMultiplier={1.6}>
              {inlineTitle ?? fullTitle}
            </ThemedText>
          </Touchable>
        </PeriodSwitcher>
      </View>
      <View style={!isInline && styles.growingCell}>
        <Chip label="Budget" onPress={onBudgetPress} />
      </View>
      <View style={!isInline && styles.growingCell}>
        <Chip label="Categories" onPress={() => navigation.navigate('Categories')} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: CONTROL_GAP,
    marginVertical: -SPACING.xs,
  },
  growingCell: { flexGrow: 1 },
  fullWidthCell: { width: '100%' },
  // The arrows' touch targets extend past the pill, which leaves more width for the title.
  switcher: { marginHorizontal: -CONTROL_GAP },
  switcherBackground: {
    position: 'absolute',
    inset: 0,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  title: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
}));
