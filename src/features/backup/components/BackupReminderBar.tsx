import Archive from 'lucide-react-native/icons/archive';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { ThemedText } from '../../../components/ThemedText';
import { Touchable } from '../../../components/Touchable';
import { ACCENT_COLORS } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { createStylesHook } from '../../../hooks/createStylesHook';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import type { LocalDate } from '../../../types/calendar';
import { countDaysBetween } from '../../../utils/dates';
import { useFileExports } from '../hooks/useFileExports';
import { usePostponeReminder } from '../hooks/usePostponeReminder';
import { ProgressDialog } from './ProgressDialog';

const TITLE = 'Back up now';
/** The bar covers content on every tab, so it grows less than other text. */
const MAX_FONT_SCALE = 1.3;

export function BackupReminderBar({ lastBackupDate }: { lastBackupDate: LocalDate | null }) {
  const styles = useStyles();
  const today = useCurrentDate();
  const postponeReminder = usePostponeReminder();
  const { progress, startBackup } = useFileExports();
  const detail = lastBackupDate
    ? `Last backup ${countDaysBetween(lastBackupDate, today)} days ago`
    : 'You have no backup yet';

  return (
    <View style={styles.bar}>
      <Touchable label={`${TITLE}, ${detail}`} onPress={startBackup} style={styles.action}>
        <IconCircle icon={Archive} color={ACCENT_COLORS.amber} size={36} />
        <View style={styles.texts}>
          <ThemedText
            variant="secondary"
            weight="semibold"
            color="action"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {TITLE}
          </ThemedText>
          <ThemedText
            variant="caption"
            color="secondaryText"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {detail}
          </ThemedText>
        </View>
      </Touchable>
      <IconButton
        label="Dismiss backup reminder"
        icon={X}
        variant="plain"
        color="secondaryText"
        onPress={postponeReminder}
      />
      {progress && <ProgressDialog {...progress} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: SPACING.sm,
    paddingRight: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  action: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.sm,
    borderRadius: RADIUS.sheet,
  },
  texts: { flex: 1 },
}));
