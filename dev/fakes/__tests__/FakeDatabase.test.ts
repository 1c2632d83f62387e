import { createTestServices } from '../../testing/createTestServices';

it('rejects a string with two statements', async () => {
  const { database } = await createTestServices();
  await expect(
    database.executeStatement('DELETE FROM goals; DELETE FROM readings'),
  ).rejects.toThrow('sql must hold one statement');
});

it('rejects a wrong parameter count', async () => {
  const { database } = await createTestServices();
  await expect(database.queryRows('SELECT ?, ?', [1])).rejects.toThrow(
    'Expected 2 parameters, received 1',
  );
});

it('rejects a nested transaction', async () => {
  const { database } = await createTestServices();
  await expect(
    database.runTransaction(() => database.runTransaction(async () => {})),
  ).rejects.toThrow('Deadlock');
});

it('queues a concurrent read behind a transaction', async () => {
  const { database } = await createTestServices();

  void database.runTransaction(async transaction => {
    await transaction.executeStatement('UPDATE settings SET strideCm = 80');
    await transaction.executeStatement('UPDATE settings SET strideCm = 90');
  });

  expect(await database.queryRows('SELECT strideCm FROM settings')).toEqual([{ strideCm: 90 }]);
});
