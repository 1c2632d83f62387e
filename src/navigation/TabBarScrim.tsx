import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { TAB_BAR_PILL_HEIGHT, useTabBarBottomOffset } from './tabBarGeometry';

/** Fades out the content that scrolls under the tab bar, so that no text shows below it. */
export function TabBarScrim() {
  const { colors } = useTheme();
  const gradientId = useId();
  const height = useTabBarBottomOffset() + TAB_BAR_PILL_HEIGHT;
  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.background} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0 },
});
