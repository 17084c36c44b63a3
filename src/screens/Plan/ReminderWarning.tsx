import {faBellSlash} from '@fortawesome/free-solid-svg-icons/faBellSlash';
import {faClock} from '@fortawesome/free-solid-svg-icons/faClock';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useStore} from 'zustand';
import {Banner} from '../../components/Banner';
import {useIsForeground} from '../../hooks/useIsForeground';
import {useServices} from '../../lib/services/ServicesContext';
import {useStores} from '../../lib/store/StoresContext';

/** Renders nothing while reminders can arrive on time. */
export function ReminderWarning(): ReactNode {
  const {t} = useTranslation();
  const {links, reminders} = useServices();
  const {reminderPermission} = useStores();
  const permission = useStore(reminderPermission);
  // Renders again on the return from the system settings.
  useIsForeground();

  if (permission === 'denied' || permission === 'undetermined') {
    return (
      <Banner
        icon={faBellSlash}
        tone="warning"
        title={t('plan.reminder.deniedTitle')}
        message={t('plan.reminder.deniedMessage')}
        action={
          permission === 'denied'
            ? {
                label: t('common.openSettings'),
                onPress: () => links.openAppSettings(),
              }
            : {
                label: t('plan.reminder.allow'),
                onPress: async () =>
                  reminderPermission.setState(
                    await reminders.requestPermission(),
                  ),
              }
        }
      />
    );
  }
  if (!reminders.canScheduleExactAlarms()) {
    return (
      <Banner
        icon={faClock}
        tone="warning"
        title={t('plan.reminder.inexactTitle')}
        message={t('plan.reminder.inexactMessage')}
        action={{
          label: t('common.openSettings'),
          onPress: () => reminders.openExactAlarmSettings(),
        }}
      />
    );
  }
  return null;
}
