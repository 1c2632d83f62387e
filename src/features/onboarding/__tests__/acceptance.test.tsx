import { screen } from '@testing-library/react-native';
import { createTestServices, type TestOptions } from '../../../../dev/testing/createTestServices';
import { launchApp, renderApp, restartApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  enterText,
  pressButton,
  pressControl,
} from '../../../../dev/testing/userActions';
import { readSettings } from '../../preferences/service/settingsRepository';

function renderFirstLaunch(options?: TestOptions) {
  return renderApp({ isFirstLaunch: true, stepCount: 8432, ...options });
}

async function openProfilePage() {
  await pressButton('Get started');
  await pressButton('Connect health data');
  await pressButton('Allow motion access');
}

describe('permissions', () => {
  it('leads to 8,432 steps and 8 points when both are granted', async () => {
    await renderFirstLaunch();

    await openProfilePage();
    await pressButton('Start walking');

    expect(screen.getByText('8,432')).toBeOnTheScreen();
    expect(screen.getByLabelText('Blessing points today: 8')).toBeOnTheScreen();
  });

  it('leads to "Health access off" when both are refused', async () => {
    await renderFirstLaunch({ healthPermission: 'denied', motionPermission: 'denied' });

    await openProfilePage();
    await pressButton('Start walking');

    expect(screen.getByText('Health access off')).toBeOnTheScreen();
  });

  it('requests neither when every page is skipped', async () => {
    const { healthStore, pedometer } = await renderFirstLaunch();

    await pressButton('Get started');
    await pressButton('Skip for now');
    await pressButton('Skip for now');
    await pressButton('Skip for now');

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
    expect(healthStore.permissionStatus).toBe('undetermined');
    expect(pedometer.permissionStatus).toBe('undetermined');
  });

  it('stays on the page and shows a toast when the request fails', async () => {
    const { healthStore } = await renderFirstLaunch();
    jest.spyOn(healthStore, 'requestRead').mockRejectedValue(new Error('SERVICE_UNAVAILABLE'));

    await pressButton('Get started');
    await pressButton('Connect health data');

    expect(screen.getByText("That didn't work. Please try again.")).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Connect health data' })).toBeEnabled();
  });

  it('continues after 3 seconds when the health store never answers', async () => {
    const { healthStore } = await renderFirstLaunch();
    healthStore.waitBeforeReply = () => new Promise(() => {});

    await pressButton('Get started');
    await pressButton('Connect health data');
    await advanceClock(3_000);
    await pressButton('Allow motion access');
    await pressButton('Start walking');

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  });

  it.each([
    ['install-required', 'Get Health Connect'],
    ['unsupported', 'Continue'],
  ] as const)(
    'replaces the request for availability %p with %p',
    async (availability, expectedLabel) => {
      const services = await createTestServices({ isFirstLaunch: true });
      services.healthStore.availability = availability;
      await launchApp(services);

      await pressButton('Get started');

      expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
    },
  );
});

describe('goal and weight', () => {
  it("shows today's step count as a guide", async () => {
    await renderFirstLaunch();

    await openProfilePage();

    expect(screen.getByText(/^You've walked 8,432 steps today\./)).toBeOnTheScreen();
  });

  it('applies the selected goal to imported days', async () => {
    const { database, healthStore } = await renderFirstLaunch();
    healthStore.stepsByDate['2027-01-10'] = 6500;
    await openProfilePage();

    await pressControl('radio', '6,000');
    await pressButton('Start walking');

    expect(
      await database.queryRows('SELECT date, pointsAwarded FROM dailySteps ORDER BY date'),
    ).toEqual([
      { date: '2027-01-10', pointsAwarded: 11 },
      { date: '2027-01-21', pointsAwarded: 13 },
    ]);
  });

  it('stores a weight that was typed before going back a page', async () => {
    const { database } = await renderFirstLaunch();
    await openProfilePage();
    await enterText('Body weight', '62,5');

    await pressButton('Back');
    await pressButton('Skip for now');
    await pressButton('Start walking');

    expect(await readSettings(database)).toMatchObject({ weightKg: 62.5 });
  });

  it('selects the suggested goal that was typed with a group separator', async () => {
    await renderFirstLaunch();
    await openProfilePage();

    await enterText('Daily step goal', '8,000');

    expect(screen.getByRole('radio', { name: '8,000' })).toBeChecked();
  });

  it('keeps a typed weight when the user skips and then chooses "Keep editing"', async () => {
    await renderFirstLaunch();
    await openProfilePage();
    await enterText('Body weight', '60');

    await pressButton('Skip for now');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('60');
  });

  it('stores no typed weight when the user skips and then chooses "Discard"', async () => {
    await renderFirstLaunch();
    await openProfilePage();
    await enterText('Body weight', '60');

    await pressButton('Skip for now');
    await pressButton('Discard');

    await pressButton('Settings');
    expect(screen.getByRole('button', { name: 'Body weight, Not set' })).toBeOnTheScreen();
  });

  it('blocks a goal below 1,000 steps', async () => {
    await renderFirstLaunch();
    await openProfilePage();

    await enterText('Daily step goal', '999');
    await pressButton('Start walking');

    expect(screen.getByText('Enter a number from 1,000 to 50,000')).toBeOnTheScreen();
  });

  it('keeps the form and shows a toast when the write fails', async () => {
    const { database } = await renderFirstLaunch();
    await openProfilePage();
    await enterText('Body weight', '60');
    database.failNextCommit();

    await pressButton('Start walking');

    expect(screen.getByText("Couldn't save. Please try again.")).toBeOnTheScreen();
    expect(screen.getByLabelText('Body weight')).toHaveDisplayValue('60');
    expect(await readSettings(database)).toMatchObject({ weightKg: null });
  });
});

describe('after a restart', () => {
  it('opens Steps if first launch was completed', async () => {
    const services = await renderFirstLaunch();
    await openProfilePage();
    await pressButton('Start walking');

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Steps' })).toBeOnTheScreen();
  });

  it('starts again if first launch was interrupted', async () => {
    const services = await renderFirstLaunch();
    await openProfilePage();

    await restartApp(services);

    expect(screen.getByRole('heading', { name: 'Welcome to Cloverpace' })).toBeOnTheScreen();
  });
});
