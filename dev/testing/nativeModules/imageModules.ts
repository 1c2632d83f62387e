import { createMethodStub, installExpoModule, installNativeModule } from './installNativeModule';

export const imagePickerModule = installNativeModule('ImagePicker', {
  launchImageLibrary: createMethodStub((_options: object, callback: (reply: object) => void) =>
    callback({ didCancel: true }),
  ),
});

export const imageResizerModule = installNativeModule('ImageResizer', {
  createResizedImage: createMethodStub(async () => ({
    path: '/app/cache/resized.JPEG',
    uri: 'file:///app/cache/resized.JPEG',
  })),
});

export const imageModule = installExpoModule('ExpoImage', {
  clearMemoryCache: createMethodStub(async () => true),
  clearDiskCache: createMethodStub(async () => true),
});
