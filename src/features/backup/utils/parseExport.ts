import { z } from 'zod/v3';
import { hasInvalidBytes } from '../../../utils/hasInvalidBytes';
import type { ExportDocument, RowsByTable } from '../types';
import { APP_NAME, ENCODING_CHECK, EXPORTED_TABLE_NAMES, FORMAT_VERSION } from './exportFormat';
import { InvalidFileError, InvalidSectionError, type FileErrorCode } from './restoreErrors';

/** The start of a UTF-16 or UTF-32 object as UTF-8 decodes it: `{` with NUL characters around it. */
const WIDE_ENCODING_PATTERN = /^[\uFFFD\0]{0,7}\{\0/;
const BYTE_ORDER_MARK = '\uFEFF';
const ZIP_SIGNATURE = 'PK';
/** An earlier time has a four-digit year in every time zone. */
const MAX_EXPORT_TIME_MS = Date.UTC(9999, 0);

const appSchema = z.object({ app: z.literal(APP_NAME) });
const versionSchema = z.object({ formatVersion: z.number().int().positive() });

const exportContentSchema = z.object({
  encodingCheck: z.string(),
  exportedAt: z
    .string()
    .datetime({ offset: true })
    .refine(text => Date.parse(text) >= 0 && Date.parse(text) < MAX_EXPORT_TIME_MS),
  tables: z
    .object(Object.fromEntries(EXPORTED_TABLE_NAMES.map(name => [name, z.custom(Array.isArray)])))
    .strict(),
});

function classifyUnparsableText(text: string): FileErrorCode {
  if (text === '') return 'empty';
  if (WIDE_ENCODING_PATTERN.test(text)) return 'wrong-encoding';
  if (text.startsWith(ZIP_SIGNATURE)) return 'malformed-archive';
  return text.startsWith('{') || text.includes(`"${APP_NAME}"`) ? 'malformed-json' : 'foreign';
}

function parseJson(text: string): unknown {
  try {
    // On Hermes, every slice or trim copies `text`, which takes up to 200 MB.
    return JSON.parse(text.startsWith(BYTE_ORDER_MARK) ? text.slice(1) : text);
  } catch {
    // trim also removes a byte order mark.
    throw new InvalidFileError(classifyUnparsableText(text.trim()));
  }
}

function parseSections<Sections>(schema: z.ZodType<Sections>, json: unknown): Sections {
  const result = schema.safeParse(json);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw issue?.code === 'unrecognized_keys'
    ? new InvalidSectionError('unknown-section', String(issue.keys[0]))
    : new InvalidSectionError('invalid-section', String(issue?.path.at(-1)));
}

/** Checks everything but the rows. `text` is the UTF-8 decoding of a file of `sizeBytes`. */
export function parseExport(text: string, sizeBytes: number): ExportDocument {
  const json = parseJson(text);
  if (!appSchema.safeParse(json).success) throw new InvalidFileError('foreign');

  const { formatVersion } = parseSections(versionSchema, json);
  if (formatVersion > FORMAT_VERSION) throw new InvalidFileError('newer-format');

  const { encodingCheck, exportedAt, tables } = parseSections(exportContentSchema, json);
  if (encodingCheck !== ENCODING_CHECK || hasInvalidBytes(text, sizeBytes)) {
    throw new InvalidFileError('wrong-encoding');
  }
  return { exportedAt, tables: tables as RowsByTable };
}
