import notifee, {
  AndroidImportance,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import { LIGHT_COLORS } from '../../constants/colors';
import type { LocalNotification, NotificationTopic } from '../Notifications';

/** Android lists these names in its settings, where the user can turn each one off. */
const CHANNEL_BY_TOPIC: Record<NotificationTopic, Omit<AndroidChannel, 'id'>> = {
  budget: { name: 'Budget alerts', importance: AndroidImportance.DEFAULT, sound: 'default' },
  advice: { name: 'Health advice', importance: AndroidImportance.DEFAULT, sound: 'default' },
  workout: { name: 'Workout in progress', importance: AndroidImportance.LOW, vibration: false },
};

/** Creates the Android channel of `topic`, and returns the notification in notifee's format. */
export async function prepareNotification({
  id,
  topic,
  title,
  body,
}: LocalNotification): Promise<Notification> {
  await notifee.createChannel({ id: topic, ...CHANNEL_BY_TOPIC[topic] });
  return {
    id,
    title,
    body,
    data: { topic },
    android: {
      channelId: topic,
      smallIcon: 'ic_notification',
      color: LIGHT_COLORS.action,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}
