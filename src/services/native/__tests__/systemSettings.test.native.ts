import { Appearance, Linking } from 'react-native';
import '../../../../dev/testing/nativeModules/fileSystemModule';
import { systemSettings } from '../systemSettings';

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the theme "%s" as "%s"', (theme, expectedColorScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  systemSettings.applyTheme(theme);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedColorScheme);
});

it("opens the app's page in system settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
