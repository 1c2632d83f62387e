import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../constants/spacing';
import type { IconComponent } from '../types/icon';
import { applyOpacity } from '../utils/colors';

interface IconCircleProps {
  icon: IconComponent;
  /** A `#RRGGBB` color for the icon. The circle is its tint. */
  color: string;
  size?: number;
}

export function IconCircle({ icon: Icon, color, size = 40 }: IconCircleProps) {
  const backgroundColor = applyOpacity(color, 0.15);
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      <Icon size={Math.round(size / 2)} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
