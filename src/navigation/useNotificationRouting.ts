import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { showCurrentLedgerMonth } from '../features/ledger/store/ledgerViewStore';
import { useServices } from '../hooks/useServices';
import type { NotificationTopic } from '../services/Notifications';
import type { TabRoutes } from '../types/routes';

const TAB_NAMES_BY_TOPIC: Record<NotificationTopic, keyof TabRoutes> = {
  budget: 'Ledger',
  advice: 'Health',
  workout: 'Workout',
};

/** Opens the screen of each notification that the user presses. */
export function useNotificationRouting(): void {
  const { notifications } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      notifications.subscribeToPresses(topic => {
        navigation.navigate('Tabs', { screen: TAB_NAMES_BY_TOPIC[topic] }, { pop: true });
        if (topic === 'budget') showCurrentLedgerMonth();
        if (topic === 'workout') navigation.navigate('LiveWorkout');
      }),
    [navigation, notifications],
  );
}
