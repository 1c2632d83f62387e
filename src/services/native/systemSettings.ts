import { Appearance, Linking } from 'react-native';
import type { SystemSettings } from '../SystemSettings';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
  applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
