import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { renderApp } from '../../../../dev/testing/renderApp';
import {
  advanceClock,
  enterText,
  pressButton,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';

async function openReadingSheet() {
  const services = await renderApp();
  await pressButton('Add reading');
  return services;
}

it("moves the screen reader's focus to the title once a sheet is open", async () => {
  await openReadingSheet();
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();

  await advanceClock(240);

  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls).toMatchObject([
    [{ props: { children: 'Add reading' } }, 'focus'],
  ]);
});

describe('a notification that opens another screen', () => {
  it('closes an unchanged sheet', async () => {
    const { notifications } = await openReadingSheet();

    await runDeviceEvent(() => notifications.pressNotification('budget'));

    expect(screen.getByRole('tab', { name: 'Ledger' })).toBeSelected();
  });

  it('keeps a changed sheet after "Keep editing"', async () => {
    const { notifications } = await openReadingSheet();
    await enterText('Temperature', '37.8');

    await runDeviceEvent(() => notifications.pressNotification('budget'));
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Temperature')).toHaveDisplayValue('37.8');
  });
});
