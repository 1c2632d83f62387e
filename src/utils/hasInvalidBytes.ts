/** Hermes provides it, but React Native's types do not declare it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/**
 * `text` is the UTF-8 decoding of a file of `sizeBytes`. A U+FFFD that is in the file takes three
 * bytes there. One that replaced invalid bytes does not.
 */
export function hasInvalidBytes(text: string, sizeBytes: number): boolean {
  return text.includes('\uFFFD') && new TextEncoder().encode(text).length !== sizeBytes;
}
