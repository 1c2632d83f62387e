import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from './IconButton';

interface PeriodSwitcherProps {
  /** Completes the buttons' names: "month" gives "Previous month" and "Next month". */
  periodName: string;
  hasPrevious?: boolean;
  hasNext: boolean;
  onShift: (periodOffset: -1 | 1) => void;
  style?: StyleProp<ViewStyle>;
  /** The current period's title. */
  children: ReactNode;
}

export function PeriodSwitcher({
  periodName,
  hasPrevious = true,
  hasNext,
  onShift,
  style,
  children,
}: PeriodSwitcherProps) {
  return (
    <View style={[styles.row, style]}>
      <IconButton
        label={`Previous ${periodName}`}
        icon={ChevronLeft}
        variant="plain"
        isDisabled={!hasPrevious}
        onPress={() => onShift(-1)}
      />
      <View style={styles.title}>{children}</View>
      <IconButton
        label={`Next ${periodName}`}
        icon={ChevronRight}
        variant="plain"
        isDisabled={!hasNext}
        onPress={() => onShift(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
