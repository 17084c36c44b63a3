import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {Role} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {FakeStorage} from '../dev/fakes/FakeStorage';
import {App} from '../src/App';
import {NOW} from './builders';
import {createFakeServices, type FakeServices} from './createFakeServices';

const PHONE_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};

/** Launches the app under fake timers and resolves once its first screen is shown. */
export async function renderApp(
  services: FakeServices = createFakeServices(),
  now: Date = NOW,
): Promise<FakeServices> {
  jest.useFakeTimers({now});
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(0);
  return services;
}

/** Kills the app, so that no cleanup reaches the storage, and launches it again. */
export function relaunchApp(
  services: FakeServices,
  now: Date = new Date(),
): Promise<FakeServices> {
  const storage = new FakeStorage(services.storage.getSnapshot());
  screen.unmount();
  return renderApp({...services, storage}, now);
}

/** Runs the timers that fall due, and settles promises. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs `action`, such as an event from a fake, and settles what follows from it. */
export async function runAction(action: () => unknown): Promise<void> {
  await act(async () => action());
  await advanceTime(0);
}

export async function pressControl(
  role: Role,
  name: string | RegExp,
): Promise<void> {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime(0);
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressControl('button', name);
}

export async function setSwitch(
  name: string | RegExp,
  value: boolean,
): Promise<void> {
  fireEvent(screen.getByRole('switch', {name}), 'valueChange', value);
  await advanceTime(0);
}

export async function enterText(
  label: string | RegExp,
  text: string,
): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime(0);
}

export async function selectPickerValue(
  label: string,
  value: number,
): Promise<void> {
  fireEvent(screen.getByLabelText(label), 'valueChange', String(value));
  await advanceTime(0);
}
