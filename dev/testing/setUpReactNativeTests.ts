import { notifyManager } from '@tanstack/react-query';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

setUpTests();

// The default scheduler is a timer, which would make a query's result wait for the fake clock.
notifyManager.setScheduler(callback => void Promise.resolve().then(callback));
