import { createTestRuntime } from '../../../../../dev/testing/createTestRuntime';
import { createTestServices } from '../../../../../dev/testing/createTestServices';
import {
  changeRow,
  createJsonFile,
  ignoreProgress,
  prepareFile,
} from '../../__tests__/backupTestData';
import { restoreData } from '../replaceUserData';

// sql.js does not expose the log's file, so these tests observe the statement.
const TRUNCATION_SQL = 'PRAGMA wal_checkpoint(TRUNCATE)';

it.each([
  ['a valid file', createJsonFile()],
  ['an invalid file', createJsonFile(changeRow('reports', 0, { period: 'year' }))],
])('is truncated after the check of %s', async (_title, file) => {
  const services = await createTestServices();
  const queryRows = jest.spyOn(services.database, 'queryRows');

  await Promise.allSettled([prepareFile(services, file)]);

  expect(queryRows).toHaveBeenCalledWith(TRUNCATION_SQL);
});

it('is truncated after a restore whose commit fails', async () => {
  const services = await createTestServices();
  const plan = await prepareFile(services, createJsonFile());
  const queryRows = jest.spyOn(services.database, 'queryRows');
  services.database.failNextCommit();

  await Promise.allSettled([restoreData(createTestRuntime(services), plan, ignoreProgress)]);

  expect(queryRows).toHaveBeenCalledWith(TRUNCATION_SQL);
});
