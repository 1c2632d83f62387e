import { createMethodStub, createNativeError, installNativeModule } from './installNativeModule';

export const shareModule = installNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: createMethodStub(async () => ({ success: true, message: 'OK' })),
});

export const documentPickerModule = installNativeModule('RNDocumentPicker', {
  pick: createMethodStub(async (): Promise<object[]> => {
    throw createNativeError('OPERATION_CANCELED', 'user canceled the document picker');
  }),
});

export const zipModule = installNativeModule('RNZipArchive', {
  zipFiles: createMethodStub(async (_sourcePaths: string[], archivePath: string) => archivePath),
  unzip: createMethodStub(async (_archivePath: string, outputDirectory: string) => outputDirectory),
  listContents: createMethodStub(async (): Promise<object[]> => []),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});
