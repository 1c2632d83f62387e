import { imageModule } from '../../../../dev/testing/nativeModules/imageModules';
import { clearImageCaches } from '../clearImageCaches';

it('clears the memory and disk caches', async () => {
  await clearImageCaches();

  expect(imageModule.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(imageModule.clearDiskCache).toHaveBeenCalledTimes(1);
});
