import { AppState, type AppStateStatus } from 'react-native';

import { createAppLifecycle } from '@/platform/phone/appLifecycle';

jest.mock('react-native', () => ({
  AppState: { currentState: 'active', addEventListener: jest.fn(() => ({ remove() {} })) },
}));

test.each<[string, AppStateStatus[], boolean[]]>([
  ['Control Centre', ['inactive', 'active'], []],
  ['a switch to another app and back', ['inactive', 'background', 'active'], [false, true]],
])('reports %s', (_, states, expected) => {
  const actual: boolean[] = [];
  createAppLifecycle().subscribe((isInForeground) => actual.push(isInForeground));

  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  for (const state of states) emitState(state);

  expect(actual).toEqual(expected);
});
