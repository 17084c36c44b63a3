import {FakeClock} from './FakeClock';
import {FakeReminders} from './FakeReminders';

const TEXT = {title: 'Check-in', body: 'Answer comments'};
const MONDAY_NOON = new Date(2027, 0, 11, 12, 0);

function createReminders() {
  jest.useFakeTimers({now: new Date(2027, 0, 11, 10, 0)});
  const reminders = new FakeReminders(new FakeClock());
  reminders.setPermissionStatus('granted');
  return reminders;
}

test('fires nothing before the scheduled time', async () => {
  const reminders = createReminders();
  await reminders.schedule(MONDAY_NOON, TEXT, 'none', 'reminder-1');

  expect(reminders.fireDueReminders()).toEqual([]);
});

test('delivers a reminder at the scheduled time', async () => {
  const reminders = createReminders();
  await reminders.schedule(MONDAY_NOON, TEXT, 'none', 'reminder-1');

  jest.setSystemTime(MONDAY_NOON);

  expect(reminders.fireDueReminders()).toMatchObject([{id: 'reminder-1'}]);
});

test('delivers nothing without permission', async () => {
  const reminders = createReminders();
  await reminders.schedule(MONDAY_NOON, TEXT, 'none', 'reminder-1');
  reminders.setPermissionStatus('denied');

  reminders.fireReminder('reminder-1');

  expect(reminders.state.delivered).toEqual([]);
});

test('ignores the start date of a repeating reminder', async () => {
  const reminders = createReminders();

  await reminders.schedule(
    new Date(2027, 1, 1, 12, 0),
    TEXT,
    'weekly',
    'reminder-1',
  );

  expect(reminders.state.scheduled[0].dueAtMs).toBe(MONDAY_NOON.getTime());
});

test('schedules the next occurrence after a weekly reminder fires', async () => {
  const reminders = createReminders();
  await reminders.schedule(MONDAY_NOON, TEXT, 'weekly', 'reminder-1');
  jest.setSystemTime(MONDAY_NOON);

  reminders.fireDueReminders();

  expect(reminders.state.scheduled[0].dueAtMs).toBe(
    new Date(2027, 0, 18, 12, 0).getTime(),
  );
});

test('reports the tap that launched the app once', () => {
  const reminders = createReminders();
  const listener = jest.fn();
  reminders.tapReminder('reminder-1');

  const unsubscribe = reminders.subscribeToTaps(listener);
  unsubscribe();
  reminders.subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([['reminder-1']]);
});
