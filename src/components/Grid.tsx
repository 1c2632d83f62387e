import { Children, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../constants/spacing';

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Lays a short list out in equal columns. A child with `flexGrow: 1` fills its row's height. */
export function Grid({ columnCount, gap = SPACING.md, children }: GridProps) {
  // Rounding down keeps the sum of a row's widths at or below 100%, so the row never wraps early.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  const cellStyle: ViewStyle = { width: `${widthPercent}%`, padding: gap / 2 };
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, child => child && <View style={cellStyle}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });
