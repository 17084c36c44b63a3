import {StackActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {useShowSnackbar} from '../components/Snackbar';
import {reconcileReminders} from '../lib/checkIns/reconcileReminders';
import {getCheckInId} from '../lib/checkIns/reminders';
import {useServices} from '../lib/services/ServicesContext';
import {useCollection, useStores} from '../lib/store/StoresContext';
import {getTopRouteParams} from '../navigation/getTopRouteParams';
import {useIsForeground} from './useIsForeground';

/** Keeps the system's reminders equal to the check-ins, and opens the check-in of a tapped one. */
export function useReminderSync(): void {
  usePermissionRefresh();
  useReconciliation();
  useReminderTaps();
}

function usePermissionRefresh(): void {
  const {reminders} = useServices();
  const {reminderPermission} = useStores();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (isForeground) {
      reminders.getPermissionStatus().then(reminderPermission.setState);
    }
  }, [isForeground, reminderPermission, reminders]);
}

function useReconciliation(): void {
  const {t} = useTranslation();
  const {appLifecycle, clock, reminders} = useServices();
  const showSnackbar = useShowSnackbar();
  const checkIns = useCollection('checkIns');
  const permission = useStore(useStores().reminderPermission);
  const queue = useRef(Promise.resolve());

  useEffect(() => {
    if (permission === null) {
      return;
    }
    const controller = new AbortController();
    const enqueueRun = (): void => {
      queue.current = queue.current
        .then(() =>
          reconcileReminders({
            reminders,
            checkIns,
            now: clock.getNow(),
            t,
            signal: controller.signal,
          }),
        )
        .catch(() => showSnackbar({text: t('plan.reminder.failed')}));
    };
    enqueueRun();
    const unsubscribe = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        enqueueRun();
      }
    });
    return () => {
      controller.abort();
      unsubscribe();
    };
  }, [appLifecycle, checkIns, clock, permission, reminders, showSnackbar, t]);
}

function useReminderTaps(): void {
  const {t} = useTranslation();
  const {reminders} = useServices();
  const stores = useStores();
  const navigation = useNavigation();
  const showSnackbar = useShowSnackbar();

  useEffect(
    () =>
      reminders.subscribeToTaps(reminderId => {
        const checkInId = getCheckInId(reminderId);
        const openParams = getTopRouteParams(navigation, 'CheckInEditor');
        if (!stores.checkIns.getValue().some(({id}) => id === checkInId)) {
          showSnackbar({text: t('plan.reminder.checkInDeleted')});
        } else if (openParams?.checkInId !== checkInId) {
          // A push keeps the unsaved text of any editor that is open.
          navigation.dispatch(StackActions.push('CheckInEditor', {checkInId}));
        }
      }),
    [navigation, reminders, showSnackbar, stores, t],
  );
}
