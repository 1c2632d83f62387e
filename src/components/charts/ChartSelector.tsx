import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { getAdjustableAccessibilityProps } from '../getAdjustableAccessibilityProps';
import { findAdjacentColumn, findColumnAtPosition, type ChartColumn } from './chartColumnGeometry';

const DRAG_ACTIVATION_DISTANCE = 8;

interface ChartSelectorProps {
  columns: readonly ChartColumn[];
  horizontalMargin?: number;
  selectedKey: string | null;
  /** Receives `null` when the selection is cleared. */
  onSelect: (key: string | null) => void;
}

/**
 * Covers a plot with one control, because a column can be narrower than a finger. A tap selects or
 * clears a column, a horizontal drag moves the selection, and a screen reader steps through them.
 */
export function ChartSelector({
  columns,
  horizontalMargin = 0,
  selectedKey,
  onSelect,
}: ChartSelectorProps) {
  const [width, setWidth] = useState(0);
  const selectedIndex = columns.findIndex(column => column.key === selectedKey);

  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => {
      const column = findColumnAtPosition(columns, x / width);
      if (column && column.key !== selectedKey) onSelect(column.key);
    },
  });
  const tapGesture = useTapGesture({
    runOnJS: true,
    maxDistance: DRAG_ACTIVATION_DISTANCE,
    onActivate: ({ x }) => {
      const key = findColumnAtPosition(columns, x / width)?.key ?? null;
      onSelect(key === selectedKey ? null : key);
    },
  });

  function selectAdjacentColumn(offset: 1 | -1): void {
    onSelect(findAdjacentColumn(columns, selectedKey, offset)?.key ?? null);
  }

  return (
    <GestureDetector gesture={useCompetingGestures(dragGesture, tapGesture)} touchAction="pan-y">
      <View
        {...getAdjustableAccessibilityProps(selectAdjacentColumn)}
        aria-label="Chart value"
        aria-valuemin={0}
        aria-valuemax={columns.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={columns[selectedIndex]?.description ?? 'None selected'}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[StyleSheet.absoluteFill, { marginHorizontal: horizontalMargin }]}
      />
    </GestureDetector>
  );
}
