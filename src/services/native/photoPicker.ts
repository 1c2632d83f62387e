import { launchImageLibrary } from 'react-native-image-picker';
import type { PhotoPicker } from '../PhotoPicker';
import { fileSystem } from './fileSystem';
import { toFilePath } from './fileUris';

export const photoPicker: PhotoPicker = {
  async pickPhotos(selectionLimit) {
    const { assets, errorCode, errorMessage } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode === 'permission') {
      return 'denied';
    }
    if (errorCode) {
      throw new Error(errorMessage ?? `launchImageLibrary failed with errorCode ${errorCode}`);
    }

    const paths = assets?.flatMap(({ uri }) => (uri ? [toFilePath(uri)] : [])) ?? [];
    // Android phones without the system photo picker show a file picker that ignores the limit.
    await Promise.all(paths.slice(selectionLimit).map(path => fileSystem.removePath(path)));
    return paths.slice(0, selectionLimit);
  },
};
