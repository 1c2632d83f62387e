import { AboutScreen } from '../../features/settings/screens/AboutScreen';
import { PermissionsScreen } from '../../features/settings/screens/PermissionsScreen';
import { SettingsScreen } from '../../features/settings/screens/SettingsScreen';
import type { FeatureNavigation } from '../types';

export const settingsNavigation: FeatureNavigation = {
  stackScreens: [
    { name: 'Settings', getComponent: () => SettingsScreen },
    { name: 'Permissions', getComponent: () => PermissionsScreen },
    { name: 'About', getComponent: () => AboutScreen },
  ],
};
