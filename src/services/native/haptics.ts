import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { AppState, Platform, Vibration } from 'react-native';
import { logError } from '../../utils/logError';
import type { Haptics } from '../Haptics';

export const haptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(error => logError('playLightImpact', error));
  },
  playSuccess() {
    // iOS plays no haptics for a background app, such as a workout on a locked phone.
    if (Platform.OS === 'ios' && AppState.currentState === 'background') {
      Vibration.vibrate();
      return;
    }
    notificationAsync(NotificationFeedbackType.Success).catch(error =>
      logError('playSuccess', error),
    );
  },
};
