import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { Touchable } from '../Touchable';
import { findColumnAtPosition, type ChartColumn } from './chartColumnGeometry';

const DRAG_ACTIVATION_DISTANCE = 8;

interface ChartColumnsProps {
  columns: readonly ChartColumn[];
  horizontalMargin?: number;
  selectedKey: string | null;
  /** Receives `null` when the selected column is pressed again. */
  onSelect: (key: string | null) => void;
}

/**
 * Covers a plot with a button for each column. A column can be narrower than a finger, so a
 * horizontal drag also moves the selection.
 */
export function ChartColumns({
  columns,
  horizontalMargin = 0,
  selectedKey,
  onSelect,
}: ChartColumnsProps) {
  const [width, setWidth] = useState(0);
  const dragGesture = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    failOffsetY: [-DRAG_ACTIVATION_DISTANCE, DRAG_ACTIVATION_DISTANCE],
    onUpdate: ({ x }) => {
      const column = findColumnAtPosition(columns, x / width);
      if (column && !column.isDisabled && column.key !== selectedKey) onSelect(column.key);
    },
  });

  return (
    <GestureDetector gesture={dragGesture} touchAction="pan-y">
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        style={[styles.row, { marginHorizontal: horizontalMargin }]}
      >
        {columns.map(({ key, description, widthFraction, isDisabled }) =>
          isDisabled ? (
            <View key={key} style={{ flexGrow: widthFraction }} />
          ) : (
            <Touchable
              key={key}
              label={description}
              onPress={() => onSelect(key === selectedKey ? null : key)}
              style={{ flexGrow: widthFraction }}
            />
          ),
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ row: { position: 'absolute', inset: 0, flexDirection: 'row' } });
