import { Pedometer as ExpoPedometer } from 'expo-sensors';
import { Platform } from 'react-native';
import { logError } from '../../utils/logError';
import type { Clock } from '../Clock';
import type { Pedometer } from '../Pedometer';
import type { PermissionControl } from '../Permission';
import { trackAndroidRefusal } from './trackAndroidRefusal';

/** The library keeps one running total, which starts with its first listener. */
interface StepWatch {
  startTime: Date;
  stepTotal: number;
  subscription: { remove(): void };
}

interface Subscriber {
  listener: (stepIncrement: number) => void;
  /** The part of `stepTotal` that is not owed to `listener`. `null` while it is being read. */
  baselineTotal: number | null;
}

const motionPermission: PermissionControl = {
  async getPermission() {
    if (!(await ExpoPedometer.isAvailableAsync())) {
      return 'unavailable';
    }
    return (await ExpoPedometer.getPermissionsAsync()).status;
  },
  async requestPermission() {
    if (!(await ExpoPedometer.isAvailableAsync())) {
      return 'unavailable';
    }
    return (await ExpoPedometer.requestPermissionsAsync()).granted ? 'granted' : 'denied';
  },
};

async function queryStepHistory(startTime: Date, endTime: Date): Promise<number> {
  // The library throws for a reversed range, which occurs when the clock is set back.
  if (endTime <= startTime) {
    return 0;
  }
  return (await ExpoPedometer.getStepCountAsync(startTime, endTime)).steps;
}

export function createPedometer(clock: Clock): Pedometer {
  const subscribers = new Set<Subscriber>();
  let activeWatch: StepWatch | null = null;

  function reportIncrements(): void {
    const stepTotal = activeWatch?.stepTotal ?? 0;
    for (const subscriber of subscribers) {
      const { listener, baselineTotal } = subscriber;
      if (baselineTotal !== null && stepTotal > baselineTotal) {
        subscriber.baselineTotal = stepTotal;
        listener(stepTotal - baselineTotal);
      }
    }
  }

  function startWatch(): StepWatch {
    const watch: StepWatch = {
      startTime: clock.getCurrentTime(),
      // Android's first event reports 1 without a step having been taken.
      stepTotal: Platform.OS === 'android' ? 1 : 0,
      subscription: ExpoPedometer.watchStepCount(({ steps }) => {
        watch.stepTotal = steps;
        reportIncrements();
      }),
    };
    return watch;
  }

  /**
   * iOS sends no events in the background and then all of those steps in one. They were taken
   * before `subscriber` joined, so its baseline comes from the step history.
   */
  async function loadBaselineFromHistory(subscriber: Subscriber, watch: StepWatch) {
    const { startTime, stepTotal } = watch;
    subscriber.baselineTotal = null;
    const historyTotal = await queryStepHistory(startTime, clock.getCurrentTime()).catch(error => {
      logError('queryStepHistory', error);
      return 0;
    });
    subscriber.baselineTotal = Math.max(stepTotal, historyTotal);
    reportIncrements();
  }

  return {
    ...trackAndroidRefusal('motion', motionPermission),
    subscribeToSteps(listener) {
      activeWatch ??= startWatch();
      const subscriber = { listener, baselineTotal: activeWatch.stepTotal };
      if (Platform.OS === 'ios' && subscribers.size > 0) {
        void loadBaselineFromHistory(subscriber, activeWatch);
      }
      subscribers.add(subscriber);

      return () => {
        subscribers.delete(subscriber);
        if (subscribers.size === 0) {
          activeWatch?.subscription.remove();
          activeWatch = null;
        }
      };
    },
    getStepCount: async (startTime, endTime) =>
      Platform.OS === 'ios' ? queryStepHistory(startTime, endTime) : null,
  };
}
