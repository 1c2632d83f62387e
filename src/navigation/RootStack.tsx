import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import { OnboardingScreen } from '../features/onboarding/screens/OnboardingScreen';
import type { StackRoutes } from '../types/routes';
import { BottomTabs } from './BottomTabs';
import { STACK_SCREENS } from './features';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack({ isOnboardingCompleted }: { isOnboardingCompleted: boolean }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardingCompleted ? (
        <Stack.Screen name="Tabs" component={BottomTabs} />
      ) : (
        <Stack.Screen name="Onboarding" getComponent={() => OnboardingScreen} />
      )}
      {STACK_SCREENS.map(({ name, getComponent, options }) => (
        <Stack.Screen
          key={name}
          name={name}
          getComponent={getComponent as () => ComponentType}
          options={options}
        />
      ))}
    </Stack.Navigator>
  );
}
