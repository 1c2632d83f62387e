import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { OverlayHost } from '../components/overlays/OverlayHost';
import { useTheme, type Theme } from '../hooks/useTheme';
import { memoizeByInstance } from '../utils/memoizeByInstance';
import { RootStack } from './RootStack';

const getNavigationTheme = memoizeByInstance(({ colors, colorScheme }: Theme) => ({
  ...DefaultTheme,
  dark: colorScheme === 'dark',
  colors: { ...DefaultTheme.colors, background: colors.background },
}));

interface AppNavigationProps {
  isOnboardingCompleted: boolean;
  onReady: () => void;
}

export function AppNavigation({ isOnboardingCompleted, onReady }: AppNavigationProps) {
  const theme = useTheme();
  return (
    <NavigationContainer theme={getNavigationTheme(theme)} onReady={onReady}>
      <OverlayHost>
        <RootStack isOnboardingCompleted={isOnboardingCompleted} />
      </OverlayHost>
    </NavigationContainer>
  );
}
