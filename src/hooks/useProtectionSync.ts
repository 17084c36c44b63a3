import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useShowSnackbar} from '../components/Snackbar';
import {useServices} from '../lib/services/ServicesContext';
import {applyDueChanges} from '../lib/store/changes';
import {
  addAppUsage,
  listWatchedApps,
  writeMirror,
} from '../lib/store/protection';
import {useCollection, useStores} from '../lib/store/StoresContext';
import {getTopRouteParams} from '../navigation/getTopRouteParams';
import {removeRoutes} from '../navigation/removeRoutes';
import {useIsForeground} from './useIsForeground';
import {useProtectionState} from './useProtectionState';

/** Android pauses Errand for less than this around each intercept. */
const MAX_INTERCEPT_PAUSE_MS = 2000;

/** Resolves to whether the service has the current list. */
type SyncMirror = () => Promise<boolean>;

/** Keeps the service's mirror equal to the stores, and shows Intercept when the service asks for it. */
export function useProtectionSync(): void {
  const syncMirror = useMirrorSync();
  useIntercepts(syncMirror);
  useSetupCompletion();
}

function useMirrorSync(): SyncMirror {
  const {t} = useTranslation();
  const {appProtection, clock} = useServices();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();
  const {protectionEnabled} = useCollection('settings');
  const protectedApps = useCollection('protectedApps');
  const routines = useCollection('routines');
  const isForeground = useIsForeground();

  const syncMirror = useCallback(async () => {
    if (!appProtection) {
      return false;
    }
    try {
      await writeMirror(stores, appProtection, clock.getNow());
      return true;
    } catch {
      showSnackbar({text: t('protection.syncFailed')});
      return false;
    }
  }, [appProtection, clock, showSnackbar, stores, t]);

  useEffect(() => {
    syncMirror();
  }, [isForeground, protectedApps, protectionEnabled, routines, syncMirror]);

  return syncMirror;
}

function useIntercepts(syncMirror: SyncMirror): void {
  const {appLifecycle, appProtection, clock} = useServices();
  const stores = useStores();
  const navigation = useNavigation();

  useEffect(() => {
    if (!appProtection) {
      return;
    }
    let backgroundSinceMs = Infinity;

    /** Removes an Intercept that the user left, so that an ordinary launch does not show it. */
    const removeStaleIntercept = (): void => {
      if (
        clock.getNow().getTime() - backgroundSinceMs >
        MAX_INTERCEPT_PAUSE_MS
      ) {
        removeRoutes(navigation, ['Intercept']);
      }
      backgroundSinceMs = Infinity;
    };

    const showIntercept = (packageName: string): void => {
      // The service can report one launch twice.
      if (
        getTopRouteParams(navigation, 'Intercept')?.packageName === packageName
      ) {
        return;
      }
      addAppUsage(stores, packageName, {interceptCount: 1}, clock.getNow());
      Keyboard.dismiss();
      removeRoutes(navigation, ['Intercept']);
      navigation.dispatch(StackActions.push('Intercept', {packageName}));
    };

    const unsubscribeFromIntercepts = appProtection.subscribeToIntercepts(
      async packageName => {
        removeStaleIntercept();
        // On a warm start, this listener runs before usePendingChangeScheduler.
        applyDueChanges(stores, clock.getNow());
        if (
          listWatchedApps(stores).some(app => app.packageName === packageName)
        ) {
          showIntercept(packageName);
        } else if (await syncMirror()) {
          // The mirror was out of date, as when a deferred removal fell due while Errand was closed.
          appProtection.launchApp(packageName);
        }
      },
    );
    const unsubscribeFromLifecycle = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        removeStaleIntercept();
      } else {
        backgroundSinceMs = clock.getNow().getTime();
      }
    });
    return () => {
      unsubscribeFromIntercepts();
      unsubscribeFromLifecycle();
    };
  }, [appLifecycle, appProtection, clock, navigation, stores, syncMirror]);
}

function useSetupCompletion(): void {
  const stores = useStores();
  const {protectionSetupPending} = useCollection('settings');
  const {isGranted} = useProtectionState();

  useEffect(() => {
    if (isGranted && protectionSetupPending) {
      stores.settings.updateValue(settings => ({
        ...settings,
        protectionSetupPending: false,
      }));
    }
  }, [isGranted, protectionSetupPending, stores]);
}
