import { relative } from 'node:path';
import { createTestServices } from '../../../dev/testing/createTestServices';
import { launchEntryPoint } from '../../../dev/testing/nativeModules/launchEntryPoint';
import { setDatabaseFile } from '../../../dev/testing/nativeModules/sqliteModule';

/** With inline requires, Jest compiles most of the app during the launch. */
const LAUNCH_TIMEOUT_MS = 600_000;

let evaluatedPaths: string[];

function listEvaluatedPaths(pattern: RegExp): string[] {
  return evaluatedPaths.filter(path => pattern.test(path)).sort();
}

beforeAll(async () => {
  const { database } = await createTestServices();
  setDatabaseFile(database.connection.export());
  await launchEntryPoint('2027-01-21T09:41:00');
  evaluatedPaths = Object.keys(require.cache).map(path => relative(`${__dirname}/../../..`, path));
}, LAUNCH_TIMEOUT_MS);

it('evaluates no screen but Steps', () => {
  expect(listEvaluatedPaths(/^src\/features\/\w+\/screens\//)).toEqual([
    'src/features/steps/screens/StepsScreen.tsx',
  ]);
});

it('evaluates no component or hook of an unopened tab, except the workout bar', () => {
  expect(
    listEvaluatedPaths(
      /^src\/features\/(ledger|wardrobe|workout|health|settings)\/(components|hooks)\//,
    ),
  ).toEqual([
    'src/features/workout/components/SessionBar.tsx',
    'src/features/workout/hooks/useWorkoutRecorder.ts',
  ]);
});

it('evaluates no CSV code', () => {
  expect(listEvaluatedPaths(/^src\/features\/csv\//)).toEqual([]);
});

it('evaluates only the startup check and the reminder of backup', () => {
  expect(listEvaluatedPaths(/^src\/features\/backup\//)).toEqual([
    'src/features/backup/components/BackupReminder.tsx',
    'src/features/backup/hooks/useBackupStatus.ts',
    'src/features/backup/lifecycle.ts',
    'src/features/backup/service/backupHistory.ts',
    'src/features/backup/service/pendingReplacement.ts',
  ]);
});

it('evaluates the database library', () => {
  expect(listEvaluatedPaths(/node_modules\/react-native-nitro-sqlite\//)).not.toEqual([]);
});

it.each([
  '@bam.tech/react-native-image-resizer',
  '@react-native-documents/picker',
  'expo-image',
  'papaparse',
  'react-hook-form',
  'react-native-image-picker',
  'react-native-share',
  'react-native-vision-camera',
  'react-native-zip-archive',
  'zod',
])('does not evaluate %s', packageName => {
  expect(listEvaluatedPaths(new RegExp(`node_modules/${packageName}/`))).toEqual([]);
});
