import { render } from '@testing-library/react-native';
import { AppRegistry, AppState } from 'react-native';
import initSqlJs from 'sql.js';
import { advanceClock } from '../userActions';
import './cameraModule';
import './datePickerModules';
import './fileSystemModule';
import './fileTransferModules';
import './healthModules';
import './imageModules';
import './locationModules';
import './notifeeModule';
import './pedometerModule';
import { sqliteModule } from './sqliteModule';
import './systemModules';
// Loaded here, after the stubs, so that compiling the app does not count towards the test timeout.
import '../../../src/app/App';
import '../../../src/services/native/createNativeServices';

/** The name by which MainActivity and AppDelegate request the root component. */
const APP_KEY = 'Cloverpace';

/** The SQLite library starts each statement with setImmediate, which waits for the fake clock. */
export async function flushStatements(): Promise<void> {
  let statementCount;
  do {
    statementCount = sqliteModule.executeAsync.mock.calls.length;
    await advanceClock(500);
  } while (sqliteModule.executeAsync.mock.calls.length > statementCount);
}

/** Runs the real index.js at the local `currentTime`. It can run only once per test file. */
export async function launchEntryPoint(currentTime: string): Promise<void> {
  // Compiling SQLite takes longer than flushStatements waits.
  await initSqlJs();
  jest.useFakeTimers({ now: new Date(currentTime) });
  AppState.currentState = 'active';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../../index');

  const [, provideRoot] = registerComponent.mock.calls.find(([key]) => key === APP_KEY) ?? [];
  if (!provideRoot) {
    throw new Error(`index.js registered no component for appKey ${APP_KEY}`);
  }
  const Root = provideRoot();
  render(<Root />);
  await flushStatements();
}
