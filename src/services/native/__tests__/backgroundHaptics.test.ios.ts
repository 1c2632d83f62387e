import { AppState, Vibration } from 'react-native';
import '../../../../dev/testing/nativeModules/systemModules';
import { haptics } from '../haptics';

it('vibrates for playSuccess in the background', () => {
  AppState.currentState = 'background';

  haptics.playSuccess();

  expect(Vibration.vibrate).toHaveBeenCalledTimes(1);
});
