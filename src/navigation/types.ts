import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { IconComponent } from '../types/icon';
import type { StackRoutes, StackScreenProps, TabRoutes } from '../types/routes';

/** `getComponent` is a function so that a screen's module is evaluated when it first opens. */
interface TabDefinition {
  name: keyof TabRoutes;
  icon: IconComponent;
  getComponent: () => ComponentType;
}

type StackScreenDefinition = {
  [Name in keyof StackRoutes]: {
    name: Name;
    getComponent: () => ComponentType<StackScreenProps<Name>>;
    options?: NativeStackNavigationOptions;
  };
}[keyof StackRoutes];

/** What one feature adds to the navigators. */
export interface FeatureNavigation {
  tab?: TabDefinition;
  /** Shown above the tab bar on every tab. */
  TabBarAccessory?: ComponentType;
  stackScreens: StackScreenDefinition[];
}
