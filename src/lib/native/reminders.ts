import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import {getExactAlarmsModule} from '../../../modules/exact-alarms';
import type {Repeat} from '../../types/identifiers';
import type {PermissionStatus, Reminders} from '../services/reminders';
import type {Unsubscribe} from '../services/system';

const CHANNEL_ID = 'check-ins';

function createTrigger(
  at: Date,
  repeat: Repeat,
): Notifications.SchedulableNotificationTriggerInput {
  const {DAILY, DATE, WEEKLY} = Notifications.SchedulableTriggerInputTypes;
  const wallTime = {hour: at.getHours(), minute: at.getMinutes()};
  switch (repeat) {
    case 'none':
      return {type: DATE, date: at};
    case 'daily':
      return {type: DAILY, ...wallTime};
    case 'weekly':
      // expo-notifications numbers Sunday as 1.
      return {type: WEEKLY, weekday: at.getDay() + 1, ...wallTime};
  }
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  const {status, canAskAgain} = await Notifications.getPermissionsAsync();
  if (status === 'granted') {
    return 'granted';
  }
  // From Android 13, `status` is `denied` even before the first request.
  return canAskAgain ? 'undetermined' : 'denied';
}

async function requestPermission(): Promise<PermissionStatus> {
  const {status} = await Notifications.requestPermissionsAsync({
    ios: {allowAlert: true, allowSound: true},
  });
  return status === 'granted' ? 'granted' : 'denied';
}

function subscribeToTaps(listener: (id: string) => void): Unsubscribe {
  function handleResponse(response: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.identifier);
  }
  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) {
    handleResponse(launchResponse);
  }
  return () => subscription.remove();
}

export function createReminders(): Reminders {
  // Without a handler, a reminder that fires in the foreground is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    schedule: (at, text, repeat, id) =>
      Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {title: text.title, body: text.body, sound: true},
        trigger: {...createTrigger(at, repeat), channelId: CHANNEL_ID},
      }),
    cancel: id => Notifications.cancelScheduledNotificationAsync(id),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async getScheduledIds() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => request.identifier);
    },
    getPermissionStatus,
    requestPermission,
    async setChannelName(name) {
      if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
          name,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
    },
    canScheduleExactAlarms: () =>
      Platform.OS === 'ios' || getExactAlarmsModule().canScheduleExactAlarms(),
    openExactAlarmSettings() {
      if (Platform.OS === 'android') {
        getExactAlarmsModule().openSettings();
      }
    },
    subscribeToTaps,
  };
}
