import { StyleSheet, View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { ThemedText } from '../../../components/ThemedText';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import type { RestorePlan } from '../types';
import { SUMMARY_TABLE_NAMES } from '../utils/exportFormat';
import { SUMMARY_ROWS } from './summaryRows';

const ROW_KEYS = [...SUMMARY_TABLE_NAMES, 'photos'] as const;
const COLUMN_TITLES = ['This phone', 'The file'];
const MIN_COLUMN_WIDTH = 68;

/** Compares what the phone holds with what the file would replace it with. */
export function ComparisonTable({ plan }: { plan: RestorePlan }) {
  const { region } = useServices();
  const { fontScale, isLargeText, isNarrow } = useResponsiveLayout();
  const cellProps = { align: 'right', style: { minWidth: MIN_COLUMN_WIDTH * fontScale } } as const;

  return (
    <ListGroup>
      {!isLargeText && (
        <View aria-hidden style={[styles.row, styles.headerRow]}>
          {COLUMN_TITLES.map(title => (
            <ThemedText
              key={title}
              {...cellProps}
              variant="caption"
              weight="semibold"
              color="secondaryText"
            >
              {title}
            </ThemedText>
          ))}
        </View>
      )}
      {ROW_KEYS.map(key => {
        const { label, icon, color } = SUMMARY_ROWS[key];
        const deviceCount = formatNumber(plan.deviceSummary[key], region);
        const fileCount = formatNumber(plan.fileSummary[key], region);
        const countTexts = [`${deviceCount} on this phone`, `${fileCount} in the file`];
        if (isLargeText)
          return <ListRow key={key} title={label} subtitle={countTexts.join('\n')} />;
        return (
          <View
            key={key}
            accessible
            role="group"
            aria-label={`${label}: ${countTexts.join(', ')}`}
            style={styles.row}
          >
            {!isNarrow && <IconCircle icon={icon} color={color} size={32} />}
            <ThemedText weight="medium" style={[styles.label, !isNarrow && styles.labelAfterIcon]}>
              {label}
            </ThemedText>
            <ThemedText {...cellProps} color="secondaryText" isTabular>
              {deviceCount}
            </ThemedText>
            <ThemedText {...cellProps} weight="semibold" isTabular>
              {fileCount}
            </ThemedText>
          </View>
        );
      })}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  headerRow: { justifyContent: 'flex-end' },
  label: { flex: 1 },
  labelAfterIcon: { marginLeft: SPACING.sm },
});
