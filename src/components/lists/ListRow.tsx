import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { ColorName } from '../../constants/colors';
import { SPACING } from '../../constants/spacing';
import { useResponsiveLayout } from '../../hooks/useResponsiveLayout';
import { useTheme } from '../../hooks/useTheme';
import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface ListRowProps extends Pick<
  AccessibilityProps,
  'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** Usually an `IconCircle`. */
  leading?: ReactNode;
  value?: string;
  /** `secondaryText` shows a setting. Any other color shows a figure, in semibold. */
  valueColor?: ColorName;
  valueCaption?: string;
  /** A control of its own, such as a switch. Do not combine it with `onPress`. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  leading,
  value,
  valueColor = 'text',
  valueCaption,
  trailing,
  hasChevron = false,
  onPress,
  ...accessibilityProps
}: ListRowProps) {
  const { colors } = useTheme();
  const { isLargeText } = useResponsiveLayout();
  const label = [title, subtitle, value, valueCaption].filter(Boolean).join(', ');

  const content = (
    <>
      {!isLargeText && leading}
      <View style={isLargeText ? styles.stackedTexts : styles.inlineTexts}>
        <View style={!isLargeText && styles.titles}>
          <ThemedText weight="medium" color={titleColor} numberOfLines={isLargeText ? 4 : 2}>
            {title}
          </ThemedText>
          {!!subtitle && (
            <ThemedText variant="secondary" color="secondaryText">
              {subtitle}
            </ThemedText>
          )}
        </View>
        {!!value && (
          <View style={!isLargeText && styles.values}>
            <ThemedText
              weight={valueColor === 'secondaryText' ? 'regular' : 'semibold'}
              color={valueColor}
              maxFontSizeMultiplier={1.8}
            >
              {value}
            </ThemedText>
            {!!valueCaption && (
              <ThemedText variant="secondary" color="secondaryText">
                {valueCaption}
              </ThemedText>
            )}
          </View>
        )}
      </View>
      {trailing}
      {hasChevron && <ChevronRight size={18} color={colors.secondaryText} style={styles.chevron} />}
    </>
  );

  return onPress ? (
    <Touchable {...accessibilityProps} label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View {...accessibilityProps} accessible={!trailing} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  inlineTexts: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedTexts: { flex: 1 },
  titles: { flex: 1 },
  values: { alignItems: 'flex-end' },
  chevron: { marginHorizontal: -SPACING.xs },
});
