import {AppState, type AppStateStatus, Platform} from 'react-native';

/** Defines `defineTests`' tests only in the Jest project of `os`. */
export function describeOnOs(
  os: 'ios' | 'android',
  defineTests: () => void,
): void {
  if (Platform.OS === os) {
    describe(`on ${os}`, defineTests);
  }
}

/** Replaces React Native's AppState. The returned function changes the state. */
export function mockAppState(
  initialState: AppStateStatus,
): (state: AppStateStatus) => void {
  const listeners = new Set<(state: AppStateStatus) => void>();
  AppState.currentState = initialState;
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return state => {
    AppState.currentState = state;
    listeners.forEach(listener => listener(state));
  };
}

/** Implements a mocked `addListener(listener)`. The returned function emits an event. */
export function mockEventSource(
  addListener: jest.Mock,
): (event: unknown) => void {
  const listeners = new Set<(event: unknown) => void>();
  addListener.mockImplementation(listener => {
    listeners.add(listener);
    return {remove: () => listeners.delete(listener)};
  });
  return event => listeners.forEach(listener => listener(event));
}
