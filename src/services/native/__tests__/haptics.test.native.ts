import { hapticsModule } from '../../../../dev/testing/nativeModules/systemModules';
import { haptics } from '../haptics';

it('plays a light impact', () => {
  haptics.playLightImpact();

  expect(hapticsModule.impactAsync).toHaveBeenCalledWith('light');
});

it('plays the success pattern', () => {
  haptics.playSuccess();

  expect(hapticsModule.notificationAsync).toHaveBeenCalledWith('success');
});
