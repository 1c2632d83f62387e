import { createFiles, listFilePaths } from '../../../../dev/testing/nativeModules/fileSystemModule';
import { imagePickerModule } from '../../../../dev/testing/nativeModules/imageModules';
import { photoPicker } from '../photoPicker';

function setPickerReply(reply: object) {
  imagePickerModule.launchImageLibrary.mockImplementation((_options, callback) => callback(reply));
}

it('opens the picker in the mode that needs no permission', async () => {
  await photoPicker.pickPhotos(20);

  expect(imagePickerModule.launchImageLibrary.mock.lastCall?.[0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 20,
    assetRepresentationMode: 'compatible',
    includeExtra: false,
  });
});

it('returns percent-decoded paths', async () => {
  setPickerReply({ assets: [{ uri: 'file:///app/tmp/blue%20shirt.jpg' }] });

  expect(await photoPicker.pickPhotos(1)).toEqual(['/app/tmp/blue shirt.jpg']);
});

it('removes the copies beyond selectionLimit', async () => {
  createFiles('/app/tmp/a.jpg', '/app/tmp/b.jpg');
  setPickerReply({ assets: [{ uri: 'file:///app/tmp/a.jpg' }, { uri: 'file:///app/tmp/b.jpg' }] });

  expect(await photoPicker.pickPhotos(1)).toEqual(['/app/tmp/a.jpg']);
  expect(listFilePaths()).toEqual(['/app/tmp/a.jpg']);
});

it('returns no paths when the user cancels', async () => {
  setPickerReply({ didCancel: true });

  expect(await photoPicker.pickPhotos(1)).toEqual([]);
});

it('returns "denied" for the errorCode "permission"', async () => {
  setPickerReply({ errorCode: 'permission' });

  expect(await photoPicker.pickPhotos(1)).toBe('denied');
});

it('rejects for any other errorCode', async () => {
  setPickerReply({ errorCode: 'others', errorMessage: 'Unsupported file type' });

  await expect(photoPicker.pickPhotos(1)).rejects.toThrow('Unsupported file type');
});
