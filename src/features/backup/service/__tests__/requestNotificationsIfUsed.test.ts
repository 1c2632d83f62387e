import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import { upsertBudget } from '../../../ledger/service/budgetRepository';
import { updateSettings } from '../../../preferences/service/settingsRepository';
import { requestNotificationsIfUsed } from '../requestNotificationsIfUsed';

it.each([
  [100_000, false, 'granted'],
  [0, true, 'granted'],
  [0, false, 'undetermined'],
])(
  'with limitCents %d and advicePromptsEnabled %s, the permission ends %s',
  async (limitCents, advicePromptsEnabled, expectedStatus) => {
    const services = await createTestServices();
    const { database, notifications } = services;
    notifications.permissionStatus = 'undetermined';
    await upsertBudget(database, '2027-01', { scope: 'default', limitCents, alertPercent: 80 });
    await updateSettings(database, { advicePromptsEnabled });

    await requestNotificationsIfUsed(createTestRuntime(services));

    expect(notifications.permissionStatus).toBe(expectedStatus);
  },
);

it('resolves when the request fails', async () => {
  const services = await createTestServices();
  await updateSettings(services.database, { advicePromptsEnabled: true });
  jest
    .spyOn(services.notifications, 'requestPermission')
    .mockRejectedValue(new Error('No activity'));

  await expect(requestNotificationsIfUsed(createTestRuntime(services))).resolves.toBeUndefined();
});
