import {AppState} from 'react-native';
import {getAppProtectionModule} from '../../../modules/app-protection';
import type {AppProtection} from '../services/appProtection';

export function createAppProtection(): AppProtection {
  const nativeModule = getAppProtectionModule();
  return {
    getStatus: () => nativeModule.getStatus(),
    subscribeToStatus(listener) {
      const subscription = nativeModule.addListener('onStatusChange', () =>
        listener(),
      );
      return () => subscription.remove();
    },
    openAccessibilitySettings: () => nativeModule.openAccessibilitySettings(),
    disableService: () => nativeModule.disableService(),
    listLaunchableApps: () => nativeModule.listLaunchableApps(),
    setProtectedPackages: packages =>
      nativeModule.setProtectedPackages(
        Object.fromEntries(
          packages.map(entry => [entry.packageName, entry.graceUntilMs]),
        ),
      ),
    subscribeToIntercepts(listener) {
      // Reading only in the foreground lets the intercept of an abandoned
      // launch expire, instead of waiting on screen for the next launch.
      function deliverPendingIntercept(): void {
        if (AppState.currentState !== 'active') {
          return;
        }
        const packageName = nativeModule.takePendingIntercept();
        if (packageName) {
          listener(packageName);
        }
      }
      const subscription = AppState.addEventListener(
        'change',
        deliverPendingIntercept,
      );
      deliverPendingIntercept();
      return () => subscription.remove();
    },
    launchApp: packageName => nativeModule.launchApp(packageName),
    goToLauncher: () => nativeModule.goToLauncher(),
  };
}
