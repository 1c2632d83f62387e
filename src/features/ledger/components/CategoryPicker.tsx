import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { OptionTile } from '../../../components/forms/OptionTile';
import { Grid } from '../../../components/Grid';
import { SPACING } from '../../../constants/spacing';
import { useResponsiveLayout } from '../../../hooks/useResponsiveLayout';
import type { Category } from '../types';
import { resolveCategoryIcon } from './categoryIcons';

const MAX_GRID_ROW_COUNT = 3;

/** A longer word does not fit a quarter of the screen's width. */
const LONG_WORD_PATTERN = /\S{11}/;

interface CategoryPickerProps {
  categories: readonly Category[];
  selectedId: string;
  onSelect: (id: string) => void;
}

/** A grid where it fits above the keyboard, and otherwise one row that scrolls sideways. */
export function CategoryPicker({ categories, selectedId, onSelect }: CategoryPickerProps) {
  const { isShort, isLargeText, windowWidth } = useResponsiveLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const [centersById, setCentersById] = useState<Record<string, number>>({});
  const selectedCenter = centersById[selectedId] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - windowWidth / 2) });
  }, [selectedCenter, windowWidth]);

  const renderTile = ({ id, name, icon, color }: Category) => (
    <OptionTile
      key={id}
      label={name}
      icon={resolveCategoryIcon(icon)}
      iconColor={color}
      isSelected={id === selectedId}
      onPress={() => onSelect(id)}
    />
  );

  const columnCount = categories.some(({ name }) => LONG_WORD_PATTERN.test(name)) ? 3 : 4;
  const fitsGrid =
    !isShort && !isLargeText && categories.length <= columnCount * MAX_GRID_ROW_COUNT;

  return (
    <View role="radiogroup" aria-label="Category">
      {fitsGrid ? (
        <Grid columnCount={columnCount} gap={SPACING.sm}>
          {categories.map(renderTile)}
        </Grid>
      ) : (
        <ScrollView
          ref={scrollViewRef}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.scrollContent}
        >
          {categories.map(category => (
            <View
              key={category.id}
              style={styles.cell}
              onLayout={({ nativeEvent: { layout } }) =>
                setCentersById(centers => ({
                  ...centers,
                  [category.id]: layout.x + layout.width / 2,
                }))
              }
            >
              {renderTile(category)}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.lg },
  scrollContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  cell: { minWidth: 76 },
});
