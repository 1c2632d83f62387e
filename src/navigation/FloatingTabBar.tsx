import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Platform, View, type ViewProps } from 'react-native';
import { ThemedText } from '../components/ThemedText';
import { Touchable } from '../components/Touchable';
import { RADIUS, SPACING } from '../constants/spacing';
import { createStylesHook } from '../hooks/createStylesHook';
import { useResponsiveLayout } from '../hooks/useResponsiveLayout';
import { useTheme } from '../hooks/useTheme';
import { TAB_BAR_ACCESSORIES, TABS } from './features';
import { TAB_BAR_PILL_HEIGHT, useTabBarBottomOffset } from './tabBarGeometry';

/** iOS maps neither "tablist" nor "tab" to a trait, and Android throws for "tabbar". */
const TAB_LIST_ROLE: ViewProps =
  Platform.OS === 'ios' ? { accessibilityRole: 'tabbar' } : { role: 'tablist' };

interface FloatingTabBarProps extends BottomTabBarProps {
  onAccessoryHeightChange: (height: number) => void;
}

export function FloatingTabBar({
  state,
  navigation,
  onAccessoryHeightChange,
}: FloatingTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const bottom = useTabBarBottomOffset();
  const sideMargin = useResponsiveLayout().isNarrow ? SPACING.sm : SPACING.lg;

  return (
    <View style={[styles.container, { bottom, left: sideMargin, right: sideMargin }]}>
      <View onLayout={({ nativeEvent }) => onAccessoryHeightChange(nativeEvent.layout.height)}>
        {TAB_BAR_ACCESSORIES.map((Accessory, index) => (
          <Accessory key={index} />
        ))}
      </View>
      <View {...TAB_LIST_ROLE} collapsable={false} style={styles.pill}>
        {TABS.map(({ name, icon: Icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'action' : 'secondaryText';
          return (
            <Touchable
              key={name}
              label={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon size={22} color={colors[color]} strokeWidth={isSelected ? 2.25 : 2} />
              <ThemedText
                variant="tabLabel"
                weight={isSelected ? 'semibold' : 'medium'}
                color={color}
              >
                {name}
              </ThemedText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { position: 'absolute', pointerEvents: 'box-none' },
  pill: {
    height: TAB_BAR_PILL_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  tab: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  selectedTab: { minWidth: 66, backgroundColor: colors.actionTint },
}));
