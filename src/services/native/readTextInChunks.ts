import { read, stat } from '@dr.pogodin/react-native-fs';

const CHUNK_BYTES = 262_144;
const MAX_CONTINUATION_BYTE_COUNT = 3;

/** Returns the first offset from `byteOffset` that is not inside a UTF-8 character. */
async function findCharacterBoundary(path: string, byteOffset: number): Promise<number> {
  // The library's "ascii" is Latin-1: one character for each byte.
  const bytes = await read(path, MAX_CONTINUATION_BYTE_COUNT, byteOffset, 'ascii');
  return byteOffset + bytes.search(/[^\x80-\xBF]|$/);
}

/**
 * Reads a UTF-8 file. The library's `readFile` holds several Base64 copies of the whole file and
 * then an array with a number for each character, which exhausts the memory for a large export.
 */
export async function readTextInChunks(path: string): Promise<string> {
  const { size } = await stat(path);
  const chunks: string[] = [];
  let startOffset = 0;
  while (startOffset < size) {
    const isLastChunk = startOffset + CHUNK_BYTES >= size;
    const endOffset = isLastChunk
      ? size
      : await findCharacterBoundary(path, startOffset + CHUNK_BYTES);
    chunks.push(await read(path, endOffset - startOffset, startOffset, 'utf8'));
    startOffset = endOffset;
  }
  return chunks.join('');
}
