import { screen } from '@testing-library/react-native';
import { createTestServices } from '../dev/testing/createTestServices';
import { launchEntryPoint } from '../dev/testing/nativeModules/launchEntryPoint';
import { notifeeModule } from '../dev/testing/nativeModules/notifeeModule';
import { setDatabaseFile } from '../dev/testing/nativeModules/sqliteModule';

it('opens Health when a press on an advice prompt starts index.js', async () => {
  const { database: earlierDatabase } = await createTestServices();
  setDatabaseFile(earlierDatabase.connection.export());
  notifeeModule.getInitialNotification.mockResolvedValue({
    notification: { id: 'advice-prompt', data: { topic: 'advice', deliveryId: 'first' } },
    pressAction: { id: 'default' },
  });

  await launchEntryPoint('2027-01-21T09:41:00');

  expect(screen.getByRole('tab', { name: 'Health' })).toBeSelected();
});
