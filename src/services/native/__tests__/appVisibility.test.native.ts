import { AppState, type AppStateStatus } from 'react-native';
import { appVisibility } from '../appVisibility';

function recordTransitions(initialState: AppStateStatus, laterStates: AppStateStatus[]) {
  AppState.currentState = initialState;
  const transitions: boolean[] = [];
  appVisibility.subscribe(isForeground => transitions.push(isForeground));
  const emitState = jest.mocked(AppState.addEventListener).mock.lastCall?.[1];
  laterStates.forEach(state => emitState?.(state));
  return transitions;
}

it.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('maps the state "%s" to isForeground %s', (state, expectedIsForeground) => {
  AppState.currentState = state;

  expect(appVisibility.isForeground()).toBe(expectedIsForeground);
});

it('reports no transition for an iOS system prompt', () => {
  expect(recordTransitions('active', ['inactive', 'active'])).toEqual([]);
});

it('reports leaving and returning once each', () => {
  expect(recordTransitions('active', ['inactive', 'background', 'inactive', 'active'])).toEqual([
    false,
    true,
  ]);
});

it('reports the first foreground after a headless launch', () => {
  expect(recordTransitions('background', ['active'])).toEqual([true]);
});
