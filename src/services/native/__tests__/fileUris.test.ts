import { toFilePath, toFileUri } from '../fileUris';

const CASES = [
  ['/app/tmp/photo.jpg', 'file:///app/tmp/photo.jpg'],
  ['/app/tmp/My backup #2?.zip', 'file:///app/tmp/My%20backup%20%232%3F.zip'],
  ['/app/tmp/100% café.csv', 'file:///app/tmp/100%25%20caf%C3%A9.csv'],
];

it.each(CASES)('encodes %s as %s', (path, expectedUri) => {
  expect(toFileUri(path)).toBe(expectedUri);
});

it.each(CASES)('decodes %s from %s', (expectedPath, uri) => {
  expect(toFilePath(uri)).toBe(expectedPath);
});
