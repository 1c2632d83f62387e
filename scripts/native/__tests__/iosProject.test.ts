import { existsSync } from 'node:fs';
import appJson from '../../../app.json';
import packageJson from '../../../package.json';
import { FONT_FAMILIES } from '../../../src/constants/typography';
import {
  listBundledPaths,
  listReferencedPaths,
  listTargetBuildSettings,
  readPlist,
} from '../iosProject';
import { readProjectFile, resolveProjectPath } from '../project';

it.each([
  ['CODE_SIGN_ENTITLEMENTS', 'Cloverpace/Cloverpace.entitlements'],
  ['INFOPLIST_FILE', 'Cloverpace/Info.plist'],
  ['IPHONEOS_DEPLOYMENT_TARGET', '16.4'],
  ['MARKETING_VERSION', packageJson.version],
  ['TARGETED_DEVICE_FAMILY', '1'],
])('sets %s to %s in Debug and Release', (settingName, expectedValue) => {
  const values = listTargetBuildSettings().map(settings => String(settings[settingName]));

  expect(values).toEqual([expectedValue, expectedValue]);
});

it.each(listReferencedPaths())('has the referenced file %s', filePath => {
  expect(existsSync(resolveProjectPath('ios', filePath))).toBe(true);
});

it('defines each object ID that the project and its scheme reference', () => {
  const project = readProjectFile('ios/Cloverpace.xcodeproj/project.pbxproj');
  const scheme = readProjectFile(
    'ios/Cloverpace.xcodeproj/xcshareddata/xcschemes/Cloverpace.xcscheme',
  );
  const referencedIds = new Set((project + scheme).match(/\b[0-9A-F]{24}\b/g));
  const definedIds = new Set(project.match(/(?<=^\t\t)[0-9A-F]{24}\b/gm));

  expect(definedIds.size).toBeGreaterThan(0);
  expect(referencedIds).toEqual(definedIds);
});

it.each(Object.values(FONT_FAMILIES))('bundles the font %s', fontFamily => {
  expect(listBundledPaths()).toContain(`../src/assets/fonts/${fontFamily}.ttf`);
});

it.each([
  '../src/assets/fonts/LICENSE.txt',
  'Cloverpace/Images.xcassets',
  'Cloverpace/PrivacyInfo.xcprivacy',
])('bundles %s', filePath => {
  expect(listBundledPaths()).toContain(filePath);
});

it('bundles the launch storyboard that Info.plist names', () => {
  const storyboardName = readPlist('Info.plist').UILaunchStoryboardName;

  expect(listBundledPaths()).toContain(`Cloverpace/${storyboardName}.storyboard`);
});

it('initializes the splash with the launch storyboard', () => {
  const storyboardName = readPlist('Info.plist').UILaunchStoryboardName;

  expect(readProjectFile('ios/Cloverpace/AppDelegate.swift')).toContain(
    `initWithStoryboard("${storyboardName}"`,
  );
});

it('starts the component that app.json names', () => {
  expect(readProjectFile('ios/Cloverpace/AppDelegate.swift')).toContain(
    `reactNativeFactoryModuleName = "${appJson.name}"`,
  );
});
