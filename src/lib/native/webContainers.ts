import {Platform} from 'react-native';
import {getWebContainersModule} from '../../../modules/web-containers';
import type {WebContainers} from '../services/browser';

export function createWebContainers(): WebContainers {
  const nativeModule = getWebContainersModule();
  return {
    isIsolationSupported: () =>
      Platform.OS === 'ios' || nativeModule.isIsolationSupported(),
    clearContainer: containerId => nativeModule.clearContainer(containerId),
    async flushContainer(containerId) {
      // WebKit persists cookies itself and has no flush API.
      if (Platform.OS === 'android') {
        await nativeModule.flushContainer(containerId);
      }
    },
    removeContainersExcept: containerIds =>
      nativeModule.removeContainersExcept(containerIds),
  };
}
