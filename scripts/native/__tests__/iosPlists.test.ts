import { FONT_FAMILIES } from '../../../src/constants/typography';
import { readPlist } from '../iosProject';

const infoPlist = readPlist('Info.plist');
const privacyManifest = readPlist('PrivacyInfo.xcprivacy');

it('declares one scene with the Expo scene delegate', () => {
  expect(infoPlist.UIApplicationSceneManifest).toMatchObject({
    UIApplicationSupportsMultipleScenes: false,
    UISceneConfigurations: {
      UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
    },
  });
});

it.each([
  'NSCameraUsageDescription',
  'NSHealthShareUsageDescription',
  'NSHealthUpdateUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSMotionUsageDescription',
  'NSPhotoLibraryUsageDescription',
])('has a sentence for %s', key => {
  expect(infoPlist[key]).toMatch(/^Cloverpace .+\.$/);
});

it('declares location as the only background mode', () => {
  expect(infoPlist.UIBackgroundModes).toEqual(['location']);
});

it('supports only portrait', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(['UIInterfaceOrientationPortrait']);
});

it('registers each font of FONT_FAMILIES', () => {
  expect(infoPlist.UIAppFonts).toEqual(Object.values(FONT_FAMILIES).map(name => `${name}.ttf`));
});

it('enables the HealthKit entitlement', () => {
  expect(readPlist('Cloverpace.entitlements')['com.apple.developer.healthkit']).toBe(true);
});

it('declares no tracking and no collected data', () => {
  expect(privacyManifest).toMatchObject({
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyTracking: false,
  });
});

it.each([
  ['DiskSpace', 'E174.1'],
  ['FileTimestamp', 'C617.1'],
  ['SystemBootTime', '35F9.1'],
  ['UserDefaults', 'CA92.1'],
])('declares the API category %s with reason %s', (category, reason) => {
  expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
    NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
    // `pod install` appends the reasons of the libraries.
    NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([reason]),
  });
});
