import type { NavigationProp, ParamListBase } from '@react-navigation/native';
import { screen } from '@testing-library/react-native';
import type { Database as SqlJsConnection } from 'sql.js';
import {
  advanceClock,
  enterText,
  openTab,
  pressButton,
  pressControl,
  runDeviceEvent,
} from '../../../../dev/testing/userActions';
import { BottomTabs } from '../../../navigation/BottomTabs';
import { STACK_SCREENS, TABS } from '../../../navigation/features';
import type { StackRoutes, TabRoutes } from '../../../types/routes';

const SEARCH_DEBOUNCE_TIMEOUT_MS = 1_000;

/** The controls that make a screen run a statement that opening it does not. */
const SCREEN_ACTIONS: Partial<Record<keyof StackRoutes | keyof TabRoutes, () => Promise<void>>> = {
  async Wardrobe() {
    await pressButton('Sort');
    await pressControl('radio', 'Least worn first');
  },
  async ExpenseSearch() {
    await enterText('Search expenses', 'lunch');
    await advanceClock(SEARCH_DEBOUNCE_TIMEOUT_MS);
  },
  StepHistory: () => pressControl('radio', 'Year'),
  Reports: () => pressControl('radio', 'Monthly'),
};

function readFirstId(connection: SqlJsConnection, tableName: string): string {
  const id = connection.exec(`SELECT id FROM ${tableName} LIMIT 1`)[0]?.values[0]?.[0];
  if (typeof id !== 'string') throw new Error(`tableName ${tableName} has no rows`);
  return id;
}

/** Opens each registered tab and stack screen of the running app, so new ones are included. */
export async function visitEveryScreen(connection: SqlJsConnection): Promise<void> {
  const navigation = screen.UNSAFE_getByType(BottomTabs).props
    .navigation as NavigationProp<ParamListBase>;
  const routeParameters: Partial<StackRoutes> = {
    ItemDetail: { itemId: readFirstId(connection, 'clothingItems') },
    Report: { period: 'week', periodStart: '2027-01-11' },
    Restore: { isFirstLaunch: false },
    WorkoutDetail: { workoutId: readFirstId(connection, 'workouts') },
    WorkoutSplits: { splitSeconds: [300] },
  };

  for (const { name } of TABS) {
    await openTab(name);
    await SCREEN_ACTIONS[name]?.();
  }
  for (const { name } of STACK_SCREENS) {
    await runDeviceEvent(() => navigation.navigate(name, routeParameters[name]));
    await SCREEN_ACTIONS[name]?.();
    await runDeviceEvent(() => navigation.navigate('Tabs', undefined, { pop: true }));
  }
}
