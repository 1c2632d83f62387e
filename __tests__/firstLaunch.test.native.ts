import { screen } from '@testing-library/react-native';
import {
  createHealthConnectReply,
  createHealthKitReply,
  healthConnectModule,
  healthKitModule,
} from '../dev/testing/nativeModules/healthModules';
import { flushStatements, launchEntryPoint } from '../dev/testing/nativeModules/launchEntryPoint';
import { splashModule } from '../dev/testing/nativeModules/systemModules';
import { pressButton } from '../dev/testing/userActions';

async function completePage(buttonName: string) {
  await pressButton(buttonName);
  await flushStatements();
}

it("goes from index.js through first launch to Steps, with the health store's total", async () => {
  healthKitModule.getDailyStepCountSamples.mockImplementation(
    createHealthKitReply({ '2027-01-21T08:00:00.000+0000': 8432 }),
  );
  healthConnectModule.aggregateGroupByPeriod.mockResolvedValue(
    createHealthConnectReply({ '2027-01-21T00:00': 8432 }),
  );

  await launchEntryPoint('2027-01-21T09:41:00');
  expect(splashModule.hide).toHaveBeenCalled();

  await completePage('Get started');
  await completePage('Connect health data');
  await completePage('Allow motion access');
  await completePage('Start walking');

  expect(screen.getByRole('tab', { name: 'Steps' })).toBeSelected();
  expect(screen.getByText('8,432')).toBeOnTheScreen();
  expect(screen.getByLabelText('Blessing points today: 8')).toBeOnTheScreen();
});
