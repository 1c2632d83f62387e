import appJson from '../../../app.json';
import packageJson from '../../../package.json';
import { readProjectFile } from '../project';

const buildScript = readProjectFile('android/app/build.gradle');

it('sets versionName to the version in package.json', () => {
  expect(buildScript).toContain(`versionName "${packageJson.version}"`);
});

it('packages src/assets, which holds the fonts and their licence', () => {
  expect(buildScript).toContain('assets.srcDir("$rootDir/../src/assets")');
});

it('uses the debug signing config for the debug build type only', () => {
  expect(buildScript.match(/signingConfig = .+/g)).toEqual([
    'signingConfig = signingConfigs.debug',
    'signingConfig = signingConfigs.findByName("release")',
  ]);
});

it.each(['android.minSdkVersion=26', 'edgeToEdgeEnabled=true', 'newArchEnabled=true'])(
  'sets %s',
  property => {
    expect(readProjectFile('android/gradle.properties').split(/\r?\n/)).toContain(property);
  },
);

it('starts the component that app.json names', () => {
  expect(readProjectFile('android/app/src/main/java/com/cloverpace/MainActivity.kt')).toContain(
    `getMainComponentName(): String = "${appJson.name}"`,
  );
});
