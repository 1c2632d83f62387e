import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { logError } from '../../utils/logError';
import type { Haptics } from '../Haptics';

export const haptics: Haptics = {
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(error => logError('playLightImpact', error));
  },
  playSuccess() {
    notificationAsync(NotificationFeedbackType.Success).catch(error =>
      logError('playSuccess', error),
    );
  },
};
