import {EventEmitter} from 'expo';
import {getAppProtectionModule} from '../../../modules/app-protection';
import {mockAppState} from '../../../test/native/adapterTesting';
import {createAppProtection} from './appProtection';

jest.mock('../../../modules/app-protection');

function mockNativeModule() {
  const nativeModule = Object.assign(new EventEmitter(), {
    setProtectedPackages: jest.fn(),
    takePendingIntercept: jest.fn(() => null),
  });
  getAppProtectionModule.mockReturnValue(nativeModule);
  return nativeModule;
}

function interceptApp(nativeModule, packageName) {
  nativeModule.takePendingIntercept.mockReturnValueOnce(packageName);
}

test('mirrors grace deadlines by package name', async () => {
  const nativeModule = mockNativeModule();

  await createAppProtection().setProtectedPackages([
    {packageName: 'com.pinterest', graceUntilMs: 1_800_000_000_000},
  ]);

  expect(nativeModule.setProtectedPackages).toHaveBeenCalledWith({
    'com.pinterest': 1_800_000_000_000,
  });
});

test('reports a status change', () => {
  const nativeModule = mockNativeModule();
  const listener = jest.fn();
  createAppProtection().subscribeToStatus(listener);

  nativeModule.emit('onStatusChange');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports the intercept that launched the app', () => {
  mockAppState('active');
  interceptApp(mockNativeModule(), 'com.pinterest');
  const listener = jest.fn();

  createAppProtection().subscribeToIntercepts(listener);

  expect(listener.mock.calls).toEqual([['com.pinterest']]);
});

test('does not report an intercept in the background', () => {
  mockAppState('background');
  interceptApp(mockNativeModule(), 'com.pinterest');
  const listener = jest.fn();

  createAppProtection().subscribeToIntercepts(listener);

  expect(listener).not.toHaveBeenCalled();
});

test('reports a pending intercept when the app becomes active', () => {
  const setAppState = mockAppState('background');
  const nativeModule = mockNativeModule();
  const listener = jest.fn();
  createAppProtection().subscribeToIntercepts(listener);
  interceptApp(nativeModule, 'com.pinterest');

  setAppState('active');

  expect(listener.mock.calls).toEqual([['com.pinterest']]);
});

test('reports no intercept after unsubscribing', () => {
  const setAppState = mockAppState('active');
  const nativeModule = mockNativeModule();
  const listener = jest.fn();
  const unsubscribe = createAppProtection().subscribeToIntercepts(listener);

  unsubscribe();
  interceptApp(nativeModule, 'com.pinterest');
  setAppState('active');

  expect(listener).not.toHaveBeenCalled();
});
