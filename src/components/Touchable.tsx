import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useTheme } from '../hooks/useTheme';

interface TouchableProps extends Omit<PressableProps, 'children' | 'onPress' | 'style'> {
  /** The accessible name. Screen readers do not read the children. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control. It shows a ripple on Android and dims elsewhere. */
export function Touchable({
  label,
  role = 'button',
  onPress,
  style,
  ...pressableProps
}: TouchableProps) {
  const { colors } = useTheme();
  const usesRipple = Platform.OS === 'android';
  const isUnavailable = pressableProps.disabled && !pressableProps['aria-busy'];
  return (
    <Pressable
      {...pressableProps}
      role={role}
      aria-label={label}
      android_ripple={{ color: colors.ripple, foreground: true }}
      onPress={() => onPress()}
      style={({ pressed }) => [
        style,
        usesRipple ? styles.rippleBounds : pressed && styles.pressed,
        isUnavailable && styles.unavailable,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  rippleBounds: { overflow: 'hidden' },
  pressed: { opacity: 0.65 },
  unavailable: { opacity: 0.4 },
});
