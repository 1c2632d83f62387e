import { useWindowDimensions } from 'react-native';

export function useResponsiveLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    windowWidth: width,
    windowHeight: height,
    fontScale,
    /** Side-by-side text no longer fits, so rows must become columns. */
    isLargeText: width / fontScale < 290,
    isNarrow: width < 375,
    isShort: height < 700,
  };
}
