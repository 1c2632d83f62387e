import { screen } from '@testing-library/react-native';
import { restartApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  enterText,
  openTab,
  pressButton,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import * as ThemedTextModule from '../../../components/ThemedText';
import { createStraightTrack } from '../utils/__tests__/syntheticTracks';
import { renderWorkoutTab, skipMinutes, startWorkout } from './workoutActions';

describe('the live screen', () => {
  it('shows the time, distance, pace, steps, calories and GPS state of a run', async () => {
    const { locationSource, pedometer } = await renderWorkoutTab();
    await startWorkout('Running');
    await runDeviceEvent(() => {
      locationSource.replayTrack(createStraightTrack({ lengthM: 3180, durationS: 1122 }));
      pedometer.emitSteps(3046);
    });

    for (const text of [
      '18:42',
      '820 m to 4 km',
      '3.18 km',
      '5:53 /km',
      '3,046',
      '183 kcal',
      'GPS',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('renders only the figures that changed on a timer tick', async () => {
    await renderWorkoutTab();
    const renderText = jest.spyOn(ThemedTextModule, 'ThemedText');
    await startWorkout('Running');
    await advanceClock(2000);
    async function listTextsRenderedByTick() {
      renderText.mockClear();
      await advanceClock(1000);
      return new Set(renderText.mock.calls.map(([{ children }]) => [children].flat()[0]));
    }

    expect(await listTextsRenderedByTick()).toEqual(new Set(['00:03']));
    expect(await listTextsRenderedByTick()).toEqual(new Set(['00:04', 'Calories', '1', ' kcal']));
    renderText.mockRestore();
  });

  it('stops counting between Pause and Resume', async () => {
    await renderWorkoutTab();
    await startWorkout('Aerobic');
    await skipMinutes(2);
    await pressButton('Pause');
    await skipMinutes(10);
    await pressButton('Resume');
    await skipMinutes(1);
    expect(screen.getByText('03:00')).toBeOnTheScreen();
  });

  it('keeps counting in a bar on another tab, which returns to it', async () => {
    await renderWorkoutTab();
    await startWorkout('Walking');
    await pressButton('Minimise');
    await openTab('Steps');
    await skipMinutes(7);
    expect(screen.getByText('07:00')).toBeOnTheScreen();

    await pressButton('Return to workout: Walking, In progress');
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('requests location at the first ride, and explains the missing distance if it is refused', async () => {
    const { locationSource, systemSettings } = await renderWorkoutTab();
    const openAppSettings = jest.spyOn(systemSettings, 'openAppSettings');
    Object.assign(locationSource, { permissionStatus: 'undetermined', permissionAnswer: 'denied' });
    await startWorkout('Cycling');

    expect(locationSource.permissionStatus).toBe('denied');
    expect(screen.getByLabelText('Distance: —')).toBeOnTheScreen();
    expect(
      screen.getByText("Location access is off, so distance isn't measured."),
    ).toBeOnTheScreen();
    await pressButton('Open settings');
    expect(openAppSettings).toHaveBeenCalledTimes(1);
  });

  it('shows one permission prompt for two presses of Start', async () => {
    const { locationSource } = await renderWorkoutTab();
    const requestPermission = jest
      .spyOn(locationSource, 'requestPermission')
      .mockReturnValue(new Promise(() => {}));
    await pressButton('Start');
    await pressButton('Start');
    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('explains approximate location', async () => {
    const { locationSource } = await renderWorkoutTab();
    await startWorkout('Running');
    await runDeviceEvent(() => locationSource.moveNorth(0, { accuracyM: 2000 }));
    await skipMinutes(1);
    expect(screen.getByText(/^Precise location is off/)).toBeOnTheScreen();
  });

  it('explains the missing steps without motion permission', async () => {
    const { pedometer } = await renderWorkoutTab();
    pedometer.permissionStatus = 'denied';
    await startWorkout('Walking');
    expect(screen.getByLabelText('Steps: —')).toBeOnTheScreen();
    expect(screen.getByText("Motion access is off, so steps aren't counted.")).toBeOnTheScreen();
  });

  it('explains the missing steps of a restored workout before Resume', async () => {
    const services = await renderWorkoutTab();
    services.pedometer.permissionStatus = 'denied';
    await startWorkout('Walking');
    await restartApp(services);
    await pressButton(/^Return to workout/);
    expect(screen.getByText(/^Motion access is off/)).toBeOnTheScreen();
  });

  it('drops the explanation when access is granted during a pause', async () => {
    const { appVisibility, pedometer } = await renderWorkoutTab();
    pedometer.permissionStatus = 'denied';
    await startWorkout('Walking');
    await pressButton('Pause');
    await runDeviceEvent(() => appVisibility.setForeground(false));
    pedometer.permissionStatus = 'granted';
    await runDeviceEvent(() => appVisibility.setForeground(true));
    expect(screen.queryByText(/^Motion access is off/)).toBeNull();
  });

  it('says that no workout is running when an old notification opens it', async () => {
    const { notifications } = await renderWorkoutTab();
    await runDeviceEvent(() => notifications.pressNotification('workout'));
    expect(screen.getByText('No workout running')).toBeOnTheScreen();
  });
});

describe('the missing time form', () => {
  /** Kills the app in the background at minute 5 of a workout, and reopens it 40 minutes later. */
  async function renderMissingTimeForm() {
    const services = await renderWorkoutTab();
    await startWorkout('Aerobic');
    await skipMinutes(5);
    await runDeviceEvent(() => services.appVisibility.setForeground(false));
    await restartApp(services, 40 * 60_000);
    await pressButton(/^Return to workout/);
    await pressButton('Add missing time');
    return services;
  }

  it('adds the entered minutes', async () => {
    await renderMissingTimeForm();
    await enterText('Minutes', '25');
    await pressButton('Add time');
    expect(screen.getByText('30:00')).toBeOnTheScreen();
  });

  it('rejects more minutes than the app was closed for', async () => {
    await renderMissingTimeForm();
    await enterText('Minutes', '41');
    await pressButton('Add time');
    expect(screen.getByText('Enter up to 40 min')).toBeOnTheScreen();
  });

  it('stays open and adds no time when the write fails', async () => {
    const { database } = await renderMissingTimeForm();
    await enterText('Minutes', '25');
    database.failNextWrite();
    await pressButton('Add time');

    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('25');
    expect(screen.queryAllByText('30:00', { includeHiddenElements: true })).toEqual([]);
  });
});
