import { DeviceEventEmitter, Platform } from 'react-native';
import {
  notifeeModule,
  runHeadlessTask,
} from '../../../../dev/testing/nativeModules/notifeeModule';
import { observeNotificationPresses } from '../observeNotificationPresses';

const EVENT_NAME = 'app.notifee.notification-event';
const DISMISSED_EVENT_TYPE = 0;
const PRESS_EVENT_TYPE = 1;

const BUDGET_PRESS = createPress({ topic: 'budget', deliveryId: 'first' });

function createPress(data: Record<string, string>) {
  return { notification: { id: 'notification', data }, pressAction: { id: 'default' } };
}

function emitForegroundEvent(detail: object, type = PRESS_EVENT_TYPE) {
  DeviceEventEmitter.emit(EVENT_NAME, { type, detail });
}

async function emitBackgroundPress(detail: object) {
  const event = { type: PRESS_EVENT_TYPE, detail };
  if (Platform.OS === 'ios') {
    DeviceEventEmitter.emit(`${EVENT_NAME}-background`, event);
  } else {
    await runHeadlessTask(EVENT_NAME, event);
  }
}

async function recordTopics(subscribeToPresses = observeNotificationPresses()) {
  const topics: string[] = [];
  const unsubscribe = subscribeToPresses(topic => topics.push(topic));
  await new Promise(resolve => setImmediate(resolve));
  return { topics, unsubscribe };
}

it('reports a press in the foreground', async () => {
  const { topics } = await recordTopics();

  emitForegroundEvent(BUDGET_PRESS);

  expect(topics).toEqual(['budget']);
});

it('reports a press in the background', async () => {
  const { topics } = await recordTopics();

  await emitBackgroundPress(BUDGET_PRESS);

  expect(topics).toEqual(['budget']);
});

it('ignores a dismissal', async () => {
  const { topics } = await recordTopics();

  emitForegroundEvent(BUDGET_PRESS, DISMISSED_EVENT_TYPE);

  expect(topics).toEqual([]);
});

it('holds a press for the first listener only', async () => {
  const subscribeToPresses = observeNotificationPresses();
  await emitBackgroundPress(BUDGET_PRESS);

  expect((await recordTopics(subscribeToPresses)).topics).toEqual(['budget']);
  expect((await recordTopics(subscribeToPresses)).topics).toEqual([]);
});

it('reports the launch press when its event was lost', async () => {
  notifeeModule.getInitialNotification.mockResolvedValue(BUDGET_PRESS);

  expect((await recordTopics()).topics).toEqual(['budget']);
});

it('reports the launch press once when its event arrives too', async () => {
  notifeeModule.getInitialNotification.mockResolvedValue(BUDGET_PRESS);
  const { topics } = await recordTopics();

  await emitBackgroundPress(BUDGET_PRESS);

  expect(topics).toEqual(['budget']);
});

it('ignores the old press of a restored activity', async () => {
  const { notification } = BUDGET_PRESS;
  notifeeModule.getInitialNotification.mockResolvedValue({ notification });

  expect((await recordTopics()).topics).toEqual([]);
});

it('reports a press on each delivery of one notification ID', async () => {
  const { topics } = await recordTopics();

  emitForegroundEvent(createPress({ topic: 'budget', deliveryId: 'first' }));
  emitForegroundEvent(createPress({ topic: 'budget', deliveryId: 'second' }));

  expect(topics).toEqual(['budget', 'budget']);
});

it('reports every press on the ongoing workout notification', async () => {
  const { topics } = await recordTopics();

  emitForegroundEvent(createPress({ topic: 'workout' }));
  emitForegroundEvent(createPress({ topic: 'workout' }));

  expect(topics).toEqual(['workout', 'workout']);
});

it('reports nothing after unsubscribing', async () => {
  const { topics, unsubscribe } = await recordTopics();
  unsubscribe();

  emitForegroundEvent(BUDGET_PRESS);

  expect(topics).toEqual([]);
});
