import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { RADIUS } from '../../constants/spacing';
import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import type { IconComponent } from '../../types/icon';
import { BrandGradient } from '../BrandGradient';

/** All geometry is in a square of this size, and scaled to the `size` prop. */
const CANVAS_SIZE = 240;
const SMALL_ICON_DIAMETER = 50;
const SMALL_ICON_ORIGINS = [
  { left: '7%', top: '8%' },
  { left: '74%', top: '11%' },
  { left: '4%', top: '68%' },
  { left: '72%', top: '72%' },
] as const;

export interface OrbitIllustrationProps {
  icon: IconComponent;
  /** Up to four: top left, top right, bottom left and bottom right. */
  smallIcons: readonly { icon: IconComponent; color: string }[];
  size?: number;
}

/** An icon on the brand's gradient, surrounded by smaller icons. */
export function OrbitIllustration({
  icon: Icon,
  smallIcons,
  size = CANVAS_SIZE,
}: OrbitIllustrationProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tileGradientId = useId();
  const glowGradientId = useId();
  const scale = size / CANVAS_SIZE;
  const smallIconSize = { width: SMALL_ICON_DIAMETER * scale, height: SMALL_ICON_DIAMETER * scale };

  return (
    <View aria-hidden style={[styles.canvas, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="-120 -120 240 240" style={StyleSheet.absoluteFill}>
        <BrandGradient id={tileGradientId} x1={0} y1={0} x2={1} y2={1} />
        <Defs>
          <RadialGradient id={glowGradientId}>
            <Stop offset={0.45} stopColor={colors.primary} stopOpacity={0.36} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0.1} />
          </RadialGradient>
        </Defs>
        <Circle
          r={110}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.35}
          strokeDasharray="3 3"
        />
        <Circle r={78} fill={`url(#${glowGradientId})`} />
        <Rect x={-46} y={-46} width={92} height={92} rx={28} fill={`url(#${tileGradientId})`} />
      </Svg>
      <View>
        <Icon size={50 * scale} color={colors.onFeatureCard} strokeWidth={1.75} />
      </View>
      {smallIcons.map(({ icon: SmallIcon, color }, index) => (
        <View key={index} style={[styles.smallIcon, smallIconSize, SMALL_ICON_ORIGINS[index]]}>
          <SmallIcon size={24 * scale} color={color} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  canvas: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  smallIcon: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 4px 12px -2px ${colors.shadow}`,
  },
}));
