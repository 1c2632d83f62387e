import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../../hooks/useTheme';
import type { ItemColor } from '../types';

const SWATCH_FILLS: Record<ItemColor, string> = {
  black: '#17181C',
  white: '#FDFDFB',
  grey: '#9AA0AB',
  beige: '#D9C5A0',
  brown: '#7A5038',
  green: '#3F6B55',
  navy: '#323F5E',
  blue: '#5B9BE0',
  red: '#C9404A',
  pink: '#EFA0BA',
  purple: '#82509B',
  orange: '#EE8A4A',
  yellow: '#EBC24D',
  patterned: '#FDFDFB',
};

const STRIPES_PATH = 'M4 18 18 4M7 25 25 7M14 28 28 14';

export function ColorSwatch({ color, size }: { color: ItemColor; size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 32 32">
      <Circle
        cx={16}
        cy={16}
        r={15.5}
        fill={SWATCH_FILLS[color]}
        stroke={colors.secondaryText}
        strokeOpacity={0.4}
      />
      {color === 'patterned' && (
        <Path d={STRIPES_PATH} stroke={SWATCH_FILLS.red} strokeWidth={3.5} strokeLinecap="round" />
      )}
    </Svg>
  );
}
