import Svg, { Path } from 'react-native-svg';
import type { IconProps } from '../types/icon';

const LEAF_PATH =
  'M0-1C-2.2-3.2-5.2-5.6-5.2-8.7A3 3 0 0 1 0-10.7A3 3 0 0 1 5.2-8.7C5.2-5.6 2.2-3.2 0-1Z';
const LEAF_ANGLES_DEGREES = [45, 135, 225, 315];

/** The app's logo, and the symbol for blessing points. */
export function CloverMark({ size, color }: IconProps) {
  return (
    <Svg width={size} height={size} viewBox="-12 -12 24 24">
      {LEAF_ANGLES_DEGREES.map(angle => (
        <Path key={angle} d={LEAF_PATH} fill={color} transform={`rotate(${angle})`} />
      ))}
    </Svg>
  );
}
