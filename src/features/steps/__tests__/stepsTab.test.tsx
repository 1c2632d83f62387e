import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { createTestServices } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp, restartApp } from '../../../../dev/testing/renderApp';
import { advanceClock, pressButton, runDeviceEvent } from '../../../../dev/testing/userActions';
import { delayNextHealthReply, storeSteps, YESTERDAY } from './stepFixtures';

test("shows the figures that follow from the week's steps", async () => {
  const services = await createTestServices({ stepCount: 8_432 });
  await storeSteps(services, { '2027-01-19': 11_204, [YESTERDAY]: 10_610 });
  await launchApp(services);
  expect(screen.getByLabelText('Distance: 5.9 km')).toBeOnTheScreen();
  expect(screen.getByLabelText('To next blessing: 568')).toBeOnTheScreen();
  expect(screen.getByLabelText('Goal streak: 2 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blessings: 39')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Steps by day: 30,246 steps in total, goal met on 2 days'),
  ).toBeOnTheScreen();
});

test('moves the ring with each step', async () => {
  const { pedometer } = await renderApp({ stepCount: 8_432 });
  await runDeviceEvent(() => pedometer.emitSteps(1));
  expect(screen.getByText('8,433')).toBeOnTheScreen();
});

describe('refresh', () => {
  test('runs on pull', async () => {
    const { healthStore } = await renderApp({ stepCount: 8_432 });
    healthStore.setTodaySteps(9_100);
    await runDeviceEvent(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));
    expect(screen.getByText('9,100')).toBeOnTheScreen();
  });

  test('runs on foreground', async () => {
    const { appVisibility, healthStore } = await renderApp({ stepCount: 8_432 });
    await runDeviceEvent(() => appVisibility.setForeground(false));
    healthStore.setTodaySteps(9_100);
    await runDeviceEvent(() => appVisibility.setForeground(true));
    expect(screen.getByText('9,100')).toBeOnTheScreen();
  });

  test('runs every 60 s', async () => {
    const { healthStore } = await renderApp({ stepCount: 8_432 });
    healthStore.setTodaySteps(9_100);
    await advanceClock(59_000);
    expect(screen.getByText('8,432')).toBeOnTheScreen();
    await advanceClock(1_000);
    expect(screen.getByText('9,100')).toBeOnTheScreen();
  });

  test('pauses while Steps is covered, and runs when it opens again', async () => {
    const { healthStore } = await renderApp({ stepCount: 8_432 });
    const getDailySteps = jest.spyOn(healthStore, 'getDailySteps');
    await pressButton('Blessings: 8');
    await advanceClock(120_000);
    expect(getDailySteps).not.toHaveBeenCalled();
    await pressButton('Back');
    expect(getDailySteps).toHaveBeenCalledTimes(1);
  });

  test('starts a new day at midnight and keeps the balance', async () => {
    await renderApp({ stepCount: 8_432, currentTime: '2027-01-21T23:58:00' });
    await advanceClock(240_000);
    expect(screen.getByText('Friday 22 January')).toBeOnTheScreen();
    expect(screen.getByText('+0 today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blessings: 8')).toBeOnTheScreen();
  });

  test('shows the stored count until a slow health store replies', async () => {
    const services = await renderApp({ stepCount: 8_432 });
    services.healthStore.setTodaySteps(9_100);
    const releaseReply = delayNextHealthReply(services);
    await restartApp(services);
    await advanceClock(10_000);
    expect(screen.getByText('8,432')).toBeOnTheScreen();
    expect(screen.getByText('Showing your saved steps')).toBeOnTheScreen();

    await runDeviceEvent(releaseReply);
    expect(screen.getByText('9,100')).toBeOnTheScreen();
    expect(screen.queryByText('Showing your saved steps')).toBeNull();
  });
});

describe('the goal celebration', () => {
  test('starts with the step that meets the goal and lasts 3 s', async () => {
    const { pedometer } = await renderApp({ stepCount: 9_999 });
    await runDeviceEvent(() => pedometer.emitSteps(1));
    expect(screen.getByText('Goal reached!')).toBeOnTheScreen();
    expect(screen.getByText('+15 today')).toBeOnTheScreen();
    await advanceClock(3_000);
    expect(screen.queryByText('Goal reached!')).toBeNull();
  });

  test('plays once a day, also across a restart', async () => {
    const services = await createTestServices({ stepCount: 10_000 });
    const playSuccess = jest.spyOn(services.haptics, 'playSuccess');
    await launchApp(services);
    await restartApp(services);
    expect(playSuccess).toHaveBeenCalledTimes(1);

    services.healthStore.stepsByDate['2027-01-22'] = 10_000;
    await restartApp(services, 86_400_000);
    expect(playSuccess).toHaveBeenCalledTimes(2);
  });

  test('waits until Steps is visible', async () => {
    const { pedometer } = await renderApp({ stepCount: 9_999 });
    await pressButton('Blessings: 9');
    await runDeviceEvent(() => pedometer.emitSteps(1));
    await advanceClock(10_000);
    await pressButton('Back');
    expect(screen.getByText('Goal reached!')).toBeOnTheScreen();
  });
});
