import { hide } from 'react-native-bootsplash';
import { logError } from '../../utils/logError';
import type { SplashScreen } from '../SplashScreen';

export const splashScreen: SplashScreen = {
  hideSplash() {
    hide({ fade: true }).catch(error => logError('hideSplash', error));
  },
};
