import type {Repeat} from '../../types/identifiers';
import type {Unsubscribe} from './system';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface ReminderText {
  title: string;
  body: string;
}

export interface Reminders {
  /**
   * Schedules a local notification, replacing any with the same `id`, and
   * resolves to `id`. A repeating reminder has no start date: it fires at the
   * next wall time (and, when weekly, weekday) of `at`.
   */
  schedule(
    at: Date,
    text: ReminderText,
    repeat: Repeat,
    id: string,
  ): Promise<string>;
  cancel(id: string): Promise<void>;
  /** Also removes delivered reminders from the notification center. */
  cancelAll(): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Creates or renames the Android notification channel. */
  setChannelName(name: string): Promise<void>;
  /** False when Android may deliver reminders late. Always true on iOS. */
  canScheduleExactAlarms(): boolean;
  openExactAlarmSettings(): void;
  /** Also reports, once, the tap that launched the app. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}
