import ImageResizer from '@bam.tech/react-native-image-resizer';
import { fileSystem } from './fileSystem';
import { toFileUri } from './fileUris';

const JPEG_QUALITY_PERCENT = 80;
/** The resizer already applies the EXIF orientation to the pixels. */
const ROTATION_DEGREES = 0;
/** Selects the cache directory. iOS would place any other directory under Documents. */
const OUTPUT_DIRECTORY = null;
const KEEPS_METADATA = false;

export async function resizeToJpeg(sourcePath: string, maxEdgePx: number): Promise<string> {
  // The iOS photo picker returns a path even for a photo that it could not load.
  if (!(await fileSystem.hasPath(sourcePath))) {
    throw new Error(`sourcePath does not exist: ${sourcePath}`);
  }
  const { path } = await ImageResizer.createResizedImage(
    toFileUri(sourcePath),
    maxEdgePx,
    maxEdgePx,
    'JPEG',
    JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    OUTPUT_DIRECTORY,
    KEEPS_METADATA,
    { mode: 'contain', onlyScaleDown: true },
  );
  return path;
}
