import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo, useState, type ReactNode} from 'react';
import {useConfigRefresh} from '../hooks/useConfigRefresh';
import {useContainerCleanup} from '../hooks/useContainerCleanup';
import {useEntitlementSync} from '../hooks/useEntitlementSync';
import {usePendingChangeScheduler} from '../hooks/usePendingChangeScheduler';
import {useProtectionSync} from '../hooks/useProtectionSync';
import {useReminderSync} from '../hooks/useReminderSync';
import {useServices} from '../lib/services/ServicesContext';
import {useTheme} from '../styles/theme';
import {RootNavigator} from './RootNavigator';

export function Navigation(): ReactNode {
  const {device} = useServices();
  const {colors, dark} = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark,
      colors: {...DefaultTheme.colors, background: colors.background},
    }),
    [colors.background, dark],
  );

  function handleReady(): void {
    setIsReady(true);
    device.hideSplashScreen();
  }

  return (
    <NavigationContainer theme={navigationTheme} onReady={handleReady}>
      <RootNavigator />
      {isReady && <BackgroundTasks />}
    </NavigationContainer>
  );
}

/** Work that belongs to no screen. It mounts once the navigator is ready, because some of it navigates. */
function BackgroundTasks(): null {
  useConfigRefresh();
  useContainerCleanup();
  useEntitlementSync();
  usePendingChangeScheduler();
  useProtectionSync();
  useReminderSync();
  return null;
}
