import { existsSync, readFileSync } from 'node:fs';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/constants/colors';
import { readProjectFile, resolveProjectPath } from '../project';

const CATALOG_DIRECTORY = 'ios/Cloverpace/Images.xcassets';
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

interface AssetContents {
  colors: { color: { components: Record<'red' | 'green' | 'blue', string> } }[];
  images: { filename: string }[];
}

function readAssetContents(assetName: string): AssetContents {
  return JSON.parse(readProjectFile(CATALOG_DIRECTORY, assetName, 'Contents.json'));
}

describe.each(['AppIcon.appiconset', 'SplashLogo.imageset'])('%s', assetName => {
  it.each(readAssetContents(assetName).images)('has the file $filename', ({ filename }) => {
    expect(existsSync(resolveProjectPath(CATALOG_DIRECTORY, assetName, filename))).toBe(true);
  });
});

it('has no alpha channel in the App Store icon', () => {
  const png = readFileSync(resolveProjectPath(CATALOG_DIRECTORY, 'AppIcon.appiconset/AppIcon.png'));

  expect(png[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

it.each([
  ['AccentColor', 'action'],
  ['AppBackground', 'background'],
] as const)('sets %s to the light and dark %s colors', (assetName, colorName) => {
  const hexColors = readAssetContents(`${assetName}.colorset`)
    .colors.map(({ color }) => color.components)
    .map(({ red, green, blue }) => `#${red}${green}${blue}`.replaceAll('0x', ''));

  expect(hexColors).toEqual([LIGHT_COLORS[colorName], DARK_COLORS[colorName]]);
});
