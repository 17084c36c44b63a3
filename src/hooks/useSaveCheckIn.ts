import {useTranslation} from 'react-i18next';
import {useShowSnackbar} from '../components/Snackbar';
import {upsertById} from '../lib/arrays';
import {listPendingTimes} from '../lib/checkIns/occurrences';
import {useServices} from '../lib/services/ServicesContext';
import {useStores} from '../lib/store/StoresContext';
import type {CheckIn} from '../types/checkIn';
import {useFormatter} from './useFormatter';

/** The function stores a check-in at once, then asks for the notification permission and reports the result. */
export function useSaveCheckIn(): (checkIn: CheckIn) => Promise<void> {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatter();
  const {clock, links, reminders} = useServices();
  const stores = useStores();
  const showSnackbar = useShowSnackbar();

  return async checkIn => {
    const now = clock.getNow();
    stores.checkIns.updateValue(checkIns => upsertById(checkIns, checkIn));
    const [nextTime] = listPendingTimes(checkIn, now, 1);
    if (!nextTime) {
      return;
    }
    const permission = await reminders.requestPermission();
    stores.reminderPermission.setState(permission);
    const label = t('common.openSettings');
    if (permission !== 'granted') {
      showSnackbar({
        text: t('plan.checkIn.savedWithoutReminder'),
        action: {label, onPress: () => links.openAppSettings()},
      });
    } else if (!reminders.canScheduleExactAlarms()) {
      showSnackbar({
        text: t('plan.checkIn.savedInexact'),
        action: {label, onPress: () => reminders.openExactAlarmSettings()},
      });
    } else {
      const time = formatDateTime(nextTime, now);
      showSnackbar({text: t('plan.checkIn.saved', {time})});
    }
  };
}
