import { Appearance, Linking, Platform } from 'react-native';
import type { SystemSettings } from '../SystemSettings';
import { clearOneTimePermissionRefusals } from './trackAndroidRefusal';

export const systemSettings: SystemSettings = {
  async openAppSettings() {
    if (Platform.OS === 'android') await clearOneTimePermissionRefusals();
    await Linking.openSettings();
  },
  applyTheme: theme => Appearance.setColorScheme(theme === 'system' ? 'unspecified' : theme),
};
