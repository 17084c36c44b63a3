import {Platform} from 'react-native';
import {getWebContainersModule} from '../../../modules/web-containers';
import {describeOnOs} from '../../../test/native/adapterTesting';
import {createWebContainers} from './webContainers';

jest.mock('../../../modules/web-containers');

function mockNativeModule() {
  const nativeModule = {
    clearContainer: jest.fn(),
    removeContainersExcept: jest.fn(),
    ...(Platform.OS === 'android' && {
      flushContainer: jest.fn(),
      isIsolationSupported: jest.fn(),
    }),
  };
  getWebContainersModule.mockReturnValue(nativeModule);
  return nativeModule;
}

test('clears the given container', async () => {
  const nativeModule = mockNativeModule();

  await createWebContainers().clearContainer('container-1');

  expect(nativeModule.clearContainer).toHaveBeenCalledWith('container-1');
});

test('retains the given containers', async () => {
  const nativeModule = mockNativeModule();

  await createWebContainers().removeContainersExcept(['container-1']);

  expect(nativeModule.removeContainersExcept).toHaveBeenCalledWith([
    'container-1',
  ]);
});

describeOnOs('android', () => {
  test('reports a WebView without profile support', () => {
    mockNativeModule().isIsolationSupported.mockReturnValue(false);

    expect(createWebContainers().isIsolationSupported()).toBe(false);
  });

  test('flushes the given container', async () => {
    const nativeModule = mockNativeModule();

    await createWebContainers().flushContainer('container-1');

    expect(nativeModule.flushContainer).toHaveBeenCalledWith('container-1');
  });
});

describeOnOs('ios', () => {
  test('always supports isolation', () => {
    mockNativeModule();

    expect(createWebContainers().isIsolationSupported()).toBe(true);
  });

  test('resolves a flush although the module has no such function', async () => {
    mockNativeModule();

    await expect(
      createWebContainers().flushContainer('container-1'),
    ).resolves.toBeUndefined();
  });
});
