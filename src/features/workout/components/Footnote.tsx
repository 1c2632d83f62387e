import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { LiveRegion } from '../../../components/LiveRegion';
import { ThemedText } from '../../../components/ThemedText';
import { TONES } from '../../../constants/colors';
import { RADIUS, SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useTheme } from '../../../hooks/useTheme';
import type { LabeledAction } from '../../../types/action';
import type { IconComponent } from '../../../types/icon';

interface FootnoteProps {
  text: string;
  tone?: 'neutral' | 'warning';
  icon?: IconComponent;
  action?: LabeledAction;
}

/** One sentence that explains nearby figures, in less height than a `Notice`. */
export function Footnote({ text, tone = 'neutral', icon: Icon = Info, action }: FootnoteProps) {
  const { colors } = useTheme();
  const { isLargeText } = useResponsiveLayout();
  const { foreground, background } = TONES[tone];
  return (
    <LiveRegion
      spokenText={text}
      style={[styles.footnote, !isLargeText && styles.row, { backgroundColor: colors[background] }]}
    >
      {!isLargeText && <Icon size={18} color={colors[foreground]} />}
      <ThemedText
        variant="secondary"
        color={tone === 'neutral' ? 'secondaryText' : 'text'}
        style={!isLargeText && styles.inlineText}
      >
        {text}
      </ThemedText>
      {action && (
        <Button
          {...action}
          variant="text"
          size="small"
          style={!isLargeText && styles.inlineAction}
        />
      )}
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: 14, paddingVertical: 10, borderRadius: RADIUS.button },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  inlineText: { flex: 1 },
  inlineAction: { marginVertical: -10, marginLeft: -SPACING.sm, marginRight: -14 },
});
