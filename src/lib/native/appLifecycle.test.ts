import {mockAppState} from '../../../test/native/adapterTesting';
import {appLifecycle} from './appLifecycle';

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
])('maps the state %s to isForeground %s', (state, expected) => {
  mockAppState(state);

  expect(appLifecycle.isForeground()).toBe(expected);
});

test('notifies only when the value changes', () => {
  const setAppState = mockAppState('active');
  const listener = jest.fn();
  appLifecycle.subscribe(listener);

  ['inactive', 'background', 'inactive', 'active'].forEach(setAppState);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
