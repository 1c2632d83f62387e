import { XMLValidator } from 'fast-xml-parser';
import { DARK_COLORS, LIGHT_COLORS } from '../../../src/constants/colors';
import { PRIVACY_STATEMENT } from '../../../src/constants/privacyStatement';
import { listDefinedResources, readResource, RESOURCE_DIRECTORY } from '../androidProject';
import { listProjectFiles, readProjectFile } from '../project';

function findInSources(suffix: string, pattern: RegExp): string[] {
  return listProjectFiles('android/app/src', suffix).flatMap(
    filePath => readProjectFile(filePath).match(pattern) ?? [],
  );
}

it('has only well-formed XML files', () => {
  const malformedPaths = listProjectFiles('android/app/src', '.xml').filter(
    filePath => XMLValidator.validate(readProjectFile(filePath)) !== true,
  );

  expect(malformedPaths).toEqual([]);
});

it('defines each resource that an XML file references', () => {
  const definedResources = listDefinedResources();
  const references = findInSources('.xml', /(?<=@)\w+\/[\w.]+/g);

  expect(references).toContain('mipmap/ic_launcher');
  expect(references.filter(reference => !definedResources.includes(reference))).toEqual([]);
});

it('defines each resource that a Kotlin file references', () => {
  const definedFields = listDefinedResources().map(
    resource => `R.${resource.replaceAll('.', '_').replace('/', '.')}`,
  );
  const references = findInSources('.kt', /\bR\.\w+\.\w+/g);

  expect(references).toContain('R.style.Theme_Cloverpace_Splash');
  expect(references.filter(reference => !definedFields.includes(reference))).toEqual([]);
});

it('has string arrays equal to PRIVACY_STATEMENT', () => {
  expect(readResource('values/privacy_statement.xml').resources?.['string-array']).toEqual([
    { name: 'privacy_section_titles', item: PRIVACY_STATEMENT.map(({ title }) => title) },
    { name: 'privacy_section_bodies', item: PRIVACY_STATEMENT.map(({ body }) => body) },
  ]);
});

it('has no straight quote in PRIVACY_STATEMENT, which the resource compiler rejects or strips', () => {
  expect(PRIVACY_STATEMENT.filter(({ title, body }) => /['"]/.test(title + body))).toEqual([]);
});

it.each([
  ['values', LIGHT_COLORS],
  ['values-night', DARK_COLORS],
])('uses the theme colors in %s', (directory, colors) => {
  expect(readResource(`${directory}/colors.xml`).resources?.color).toEqual([
    { name: 'app_action', '#text': colors.action },
    { name: 'app_background', '#text': colors.background },
    { name: 'app_border', '#text': colors.border },
    { name: 'app_card', '#text': colors.card },
    { name: 'app_secondary_text', '#text': colors.secondaryText },
    { name: 'app_text', '#text': colors.text },
  ]);
});

it.each(['ic_launcher_foreground', 'ic_notification', 'splash_logo'])(
  'draws %s with the path data of logo.svg',
  drawableName => {
    const [pathData] = readProjectFile('src/assets/logo.svg').match(/(?<= d=")[^"]+/) ?? [];

    expect(readProjectFile(RESOURCE_DIRECTORY, `drawable/${drawableName}.xml`)).toContain(
      `android:pathData="${pathData}"`,
    );
  },
);
