import { VERSION_1_TEXT } from '../../__tests__/backupTestData';
import { parseExport } from '../parseExport';

it('parses text with a final newline without making a trimmed copy', () => {
  const text = `${VERSION_1_TEXT.trim()}\n`;
  const parseJson = jest.spyOn(JSON, 'parse');

  parseExport(text, Buffer.byteLength(text));

  expect(parseJson).toHaveBeenCalledWith(text);
});
