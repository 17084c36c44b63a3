import * as Notifications from 'expo-notifications';
import {getExactAlarmsModule} from '../../../modules/exact-alarms';
import {
  describeOnOs,
  mockEventSource,
} from '../../../test/native/adapterTesting';
import {createReminders} from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {HIGH: 6},
  SchedulableTriggerInputTypes: {
    DAILY: 'daily',
    DATE: 'date',
    WEEKLY: 'weekly',
  },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('../../../modules/exact-alarms');

const SUNDAY_EVENING = new Date(2027, 0, 10, 18, 30);
const TEXT = {title: 'Check-in', body: 'Answer comments'};
const RESPONSE = {notification: {request: {identifier: 'check-in-1'}}};

beforeEach(() => jest.resetAllMocks());

test.each([
  ['none', {type: 'date', date: SUNDAY_EVENING}],
  ['daily', {type: 'daily', hour: 18, minute: 30}],
  ['weekly', {type: 'weekly', weekday: 1, hour: 18, minute: 30}],
])('schedules a reminder with repeat %s', async (repeat, expectedTrigger) => {
  await createReminders().schedule(SUNDAY_EVENING, TEXT, repeat, 'check-in-1');

  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'check-in-1',
    content: {title: 'Check-in', body: 'Answer comments', sound: true},
    trigger: {...expectedTrigger, channelId: 'check-ins'},
  });
});

test('cancels a reminder', async () => {
  await createReminders().cancel('check-in-1');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith(
    'check-in-1',
  );
});

test.each([
  'cancelAllScheduledNotificationsAsync',
  'dismissAllNotificationsAsync',
])('cancelAll calls %s', async functionName => {
  await createReminders().cancelAll();

  expect(Notifications[functionName]).toHaveBeenCalledTimes(1);
});

test('lists the scheduled ids', async () => {
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([
    {identifier: 'check-in-1'},
  ]);

  expect(await createReminders().getScheduledIds()).toEqual(['check-in-1']);
});

test.each([
  [{status: 'granted', canAskAgain: true}, 'granted'],
  [{status: 'undetermined', canAskAgain: true}, 'undetermined'],
  [{status: 'denied', canAskAgain: true}, 'undetermined'],
  [{status: 'denied', canAskAgain: false}, 'denied'],
])('maps the permission %j to %s', async (permission, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  expect(await createReminders().getPermissionStatus()).toBe(expected);
});

test.each(['granted', 'denied'])('reports a %s request', async status => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    status,
    canAskAgain: true,
  });

  expect(await createReminders().requestPermission()).toBe(status);
});

test('shows a reminder that fires in the foreground', async () => {
  createReminders();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect((await handler.handleNotification()).shouldShowBanner).toBe(true);
});

test('reports a tap', () => {
  const emitResponse = mockEventSource(
    Notifications.addNotificationResponseReceivedListener,
  );
  const listener = jest.fn();
  createReminders().subscribeToTaps(listener);

  emitResponse(RESPONSE);

  expect(listener.mock.calls).toEqual([['check-in-1']]);
});

test('reports the tap that launched the app only once', () => {
  let lastResponse = RESPONSE;
  Notifications.getLastNotificationResponse.mockImplementation(
    () => lastResponse,
  );
  Notifications.clearLastNotificationResponse.mockImplementation(
    () => (lastResponse = null),
  );
  const reminders = createReminders();
  const listener = jest.fn();

  reminders.subscribeToTaps(listener);
  reminders.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['check-in-1']]);
});

describeOnOs('android', () => {
  test('names the channel that reminders use', async () => {
    await createReminders().setChannelName('Check-ins');

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      'check-ins',
      {name: 'Check-ins', importance: 6},
    );
  });

  test('reports a missing exact-alarm permission', () => {
    getExactAlarmsModule.mockReturnValue({canScheduleExactAlarms: () => false});

    expect(createReminders().canScheduleExactAlarms()).toBe(false);
  });
});

describeOnOs('ios', () => {
  test('needs no exact-alarm permission', () => {
    expect(createReminders().canScheduleExactAlarms()).toBe(true);
  });
});
