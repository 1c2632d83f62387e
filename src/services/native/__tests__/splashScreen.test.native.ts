import { splashModule } from '../../../../dev/testing/nativeModules/systemModules';
import { splashScreen } from '../splashScreen';

it('fades the splash screen out', () => {
  splashScreen.hideSplash();

  expect(splashModule.hide).toHaveBeenCalledWith(true);
});
