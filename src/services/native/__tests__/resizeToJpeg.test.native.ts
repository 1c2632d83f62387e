import { createFiles } from '../../../../dev/testing/nativeModules/fileSystemModule';
import { imageResizerModule } from '../../../../dev/testing/nativeModules/imageModules';
import { resizeToJpeg } from '../resizeToJpeg';

const { createResizedImage } = imageResizerModule;

it('scales down to a JPEG without rotation or metadata', async () => {
  createFiles('/app/tmp/blue shirt.heic');

  await resizeToJpeg('/app/tmp/blue shirt.heic', 1280);

  expect(createResizedImage.mock.calls).toEqual([
    ['file:///app/tmp/blue%20shirt.heic', 1280, 1280, 'JPEG', 80, 'contain', true, 0, null, false],
  ]);
});

it('resolves with a path, not a URI', async () => {
  createFiles('/app/tmp/a.png');
  createResizedImage.mockResolvedValue({ path: '/app/b.jpg', uri: 'file:///app/b.jpg' });

  expect(await resizeToJpeg('/app/tmp/a.png', 1280)).toBe('/app/b.jpg');
});

it('rejects a missing source file', async () => {
  await expect(resizeToJpeg('/app/tmp/a.jpg', 1280)).rejects.toThrow(
    'sourcePath does not exist: /app/tmp/a.jpg',
  );
});

it('rejects a file that cannot be decoded', async () => {
  createFiles('/app/tmp/a.jpg');
  createResizedImage.mockRejectedValue(new Error('Error decoding image file'));

  await expect(resizeToJpeg('/app/tmp/a.jpg', 1280)).rejects.toThrow('decoding');
});
