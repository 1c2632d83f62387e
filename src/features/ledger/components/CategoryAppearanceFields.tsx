import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from '../../../components/forms/FieldLabel';
import { Grid } from '../../../components/Grid';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../../constants/spacing';
import { useTheme } from '../../../hooks/useTheme';
import { CATEGORY_COLORS } from '../utils/categoryRules';
import { CATEGORY_ICONS } from './categoryIcons';

function SwatchGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <FieldLabel label={label} />
      <Grid columnCount={6} gap={SPACING.xs}>
        {children}
      </Grid>
    </View>
  );
}

interface SwatchProps {
  label: string;
  backgroundColor: string;
  isSelected: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Swatch({ backgroundColor, isSelected, children, ...touchableProps }: SwatchProps) {
  return (
    <Touchable {...touchableProps} role="radio" aria-checked={isSelected} style={styles.target}>
      <View style={[styles.swatch, { backgroundColor }]}>{children}</View>
    </Touchable>
  );
}

interface CategoryAppearanceFieldsProps {
  color: string;
  icon: string;
  onColorChange: (color: string) => void;
  onIconChange: (icon: string) => void;
}

export function CategoryAppearanceFields({
  color,
  icon,
  onColorChange,
  onIconChange,
}: CategoryAppearanceFieldsProps) {
  const { colors } = useTheme();
  return (
    <>
      <SwatchGroup label="Colour">
        {CATEGORY_COLORS.map(option => (
          <Swatch
            key={option.color}
            label={option.label}
            backgroundColor={option.color}
            isSelected={option.color === color}
            onPress={() => onColorChange(option.color)}
          >
            {option.color === color && (
              <Check size={20} color={colors.onFeatureCard} strokeWidth={3} />
            )}
          </Swatch>
        ))}
      </SwatchGroup>
      <SwatchGroup label="Icon">
        {CATEGORY_ICONS.map(({ name, label, Icon }) => (
          <Swatch
            key={name}
            label={label}
            backgroundColor={name === icon ? color : colors.fill}
            isSelected={name === icon}
            onPress={() => onIconChange(name)}
          >
            <Icon size={20} color={name === icon ? colors.onFeatureCard : colors.secondaryText} />
          </Swatch>
        ))}
      </SwatchGroup>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  target: {
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  swatch: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
