import { Defs, LinearGradient, Stop, type LinearGradientProps } from 'react-native-svg';
import { BRAND_GRADIENT } from '../constants/colors';

/** Defines the brand's gradient inside an `Svg`. Shapes refer to it as `url(#id)`. */
export function BrandGradient(
  gradientProps: Pick<LinearGradientProps, 'id' | 'x1' | 'y1' | 'x2' | 'y2'>,
) {
  return (
    <Defs>
      <LinearGradient {...gradientProps}>
        <Stop offset={0} stopColor={BRAND_GRADIENT.start} />
        <Stop offset={1} stopColor={BRAND_GRADIENT.end} />
      </LinearGradient>
    </Defs>
  );
}
