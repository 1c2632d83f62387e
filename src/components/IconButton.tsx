import { View } from 'react-native';
import type { ColorName } from '../constants/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '../constants/spacing';
import { createStylesHook } from '../hooks/createStylesHook';
import { useTheme } from '../hooks/useTheme';
import type { IconComponent } from '../types/icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  label: string;
  icon: IconComponent;
  onPress: () => void;
  variant?: 'outlined' | 'filled' | 'plain';
  color?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon: Icon,
  onPress,
  variant = 'outlined',
  color = 'text',
  isDisabled,
}: IconButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} disabled={isDisabled} style={styles.touchTarget}>
      <View style={[styles.circle, styles[variant]]}>
        <Icon size={variant === 'filled' ? 18 : 20} color={colors[color]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchTarget: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  outlined: {
    width: 40,
    height: 40,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  filled: { width: 34, height: 34, backgroundColor: colors.fill },
  plain: {},
}));
