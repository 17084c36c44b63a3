import type {TFunction} from 'i18next';
import type {CheckIn} from '../../types/checkIn';
import type {Reminders} from '../services/reminders';
import {listOverdueReminderIds, listReminders} from './reminders';

interface ReconcileOptions {
  reminders: Reminders;
  checkIns: readonly CheckIn[];
  now: Date;
  t: TFunction;
  /** Aborted when `checkIns` is out of date; nothing is scheduled after that. */
  signal: AbortSignal;
}

/** Makes the system's scheduled reminders match `checkIns`. */
export async function reconcileReminders({
  reminders,
  checkIns,
  now,
  t,
  signal,
}: ReconcileOptions): Promise<void> {
  await reminders.setChannelName(t('plan.reminder.channel'));
  const scheduledIds = await reminders.getScheduledIds();
  const isGranted = (await reminders.getPermissionStatus()) === 'granted';
  if (signal.aborted) {
    return;
  }

  const expectedReminders = listReminders(checkIns, now);
  const retainedIds = new Set([
    ...expectedReminders.map(({id}) => id),
    ...listOverdueReminderIds(checkIns, now),
  ]);
  const cancellations = scheduledIds
    .filter(id => !retainedIds.has(id))
    .map(id => reminders.cancel(id));

  // Existing ids are scheduled again: their text, time zone or exactness may have changed.
  const schedulings = (isGranted ? expectedReminders : []).map(
    ({id, at, repeat, note}) =>
      reminders.schedule(
        at,
        {
          title: t('plan.reminder.title'),
          body: note ?? t('plan.reminder.body'),
        },
        repeat,
        id,
      ),
  );
  await Promise.all([...cancellations, ...schedulings]);
}
