import { readdirSync } from 'node:fs';
import packageJson from '../../../package.json';
import { listLinkedPackages } from '../autolinking';
import { readProjectFile, resolveProjectPath } from '../project';

const LIBRARY_NAMES = Object.keys(packageJson.dependencies).filter(name => name !== 'react-native');

/** Returns the libraries whose package root has an entry that matches `entryPattern`. */
function findLibraries(entryPattern: RegExp): string[] {
  return LIBRARY_NAMES.filter(packageName =>
    readdirSync(resolveProjectPath('node_modules', packageName)).some(entryName =>
      entryPattern.test(entryName),
    ),
  );
}

describe('autolinking', () => {
  it('links each library that has an Android project', () => {
    const expectedPackages = findLibraries(/^android$/);

    expect(expectedPackages).toContain('react-native-health-connect');
    expect(listLinkedPackages('android')).toEqual(expect.arrayContaining(expectedPackages));
  });

  it('links each library that has iOS sources', () => {
    const expectedPackages = findLibraries(/^ios$|\.podspec$/);

    expect(expectedPackages).toContain('react-native-health');
    expect(listLinkedPackages('ios')).toEqual(expect.arrayContaining(expectedPackages));
  });

  it('builds expo-sensors from source, because its prebuilt library lacks the patch', () => {
    expect(packageJson.expo.autolinking.android.buildFromSource).toContain('expo-sensors');
  });
});

describe.each(readdirSync(resolveProjectPath('patches')))('%s', patchFileName => {
  it('targets the version that package.json pins', () => {
    const validFileNames = Object.entries(packageJson.dependencies).map(
      ([packageName, version]) => `${packageName.replace('/', '+')}+${version}.patch`,
    );

    expect(validFileNames).toContain(patchFileName);
  });

  it('is linked from docs/building.md', () => {
    expect(readProjectFile('docs/building.md')).toContain(`(../patches/${patchFileName})`);
  });
});
