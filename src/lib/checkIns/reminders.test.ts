import {addMinutes} from 'date-fns/addMinutes';
import {buildCheckIn, NOW} from '../../../test/builders';
import {describeInTimeZone, describeInTimeZones} from '../../../test/timeZones';
import {createRange} from '../arrays';
import {getCheckInId, listReminders} from './reminders';

const toInstant = localTime => new Date(localTime).toISOString();

describeInTimeZones(() => {
  test.each([
    ['daily', '2027-03-13T18:30', 'daily'],
    ['daily', '2027-03-14T09:59', 'daily'],
    ['daily', '2027-03-14T10:01', 'none'],
    ['weekly', '2027-03-20T09:59', 'weekly'],
    ['weekly', '2027-03-20T10:01', 'none'],
  ])(
    'starts a %s check-in at %s with the trigger %s',
    (repeat, at, trigger) => {
      const checkIn = buildCheckIn({repeat, at: toInstant(at)});

      const [first] = listReminders([checkIn], new Date('2027-03-13T10:00'));

      expect(first).toMatchObject({at: new Date(at), repeat: trigger});
    },
  );
});

describeInTimeZone('America/New_York', () => {
  test('does not repeat the shifted time of an occurrence in the skipped hour', () => {
    const checkIn = buildCheckIn({
      repeat: 'daily',
      at: toInstant('2027-03-10T02:30'),
    });

    const [, second] = listReminders([checkIn], new Date('2027-03-13T10:00'));

    expect(second.at).toEqual(new Date('2027-03-15T02:30'));
  });
});

test('covers the first 14 occurrences of a repeat that starts later', () => {
  const checkIn = buildCheckIn({
    repeat: 'daily',
    at: toInstant('2027-02-01T18:30'),
  });

  const reminders = listReminders([checkIn], NOW);

  expect(reminders.at(-1).at).toEqual(new Date('2027-02-14T18:30'));
});

test('skips a repeat that was marked done before its time', () => {
  const checkIn = buildCheckIn({
    repeat: 'daily',
    doneThrough: toInstant('2027-01-11T18:30'),
  });

  const [first] = listReminders([checkIn], NOW);

  expect(first).toMatchObject({
    at: new Date('2027-01-12T18:30'),
    repeat: 'none',
  });
});

test.each([
  ['done', {done: true}],
  ['past', {at: toInstant('2027-01-11T09:00')}],
])('has no reminder for a %s check-in', (_state, overrides) => {
  expect(listReminders([buildCheckIn(overrides)], NOW)).toEqual([]);
});

test('keeps the earliest 64 reminders', () => {
  const checkIns = createRange(1, 200)
    .reverse()
    .map(index =>
      buildCheckIn({
        id: `id-${index}`,
        at: addMinutes(NOW, index).toISOString(),
      }),
    );

  const reminders = listReminders(checkIns, NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders.at(-1).at).toEqual(new Date('2027-01-11T11:04'));
});

test('recovers a check-in id that contains the separator', () => {
  const [reminder] = listReminders([buildCheckIn({id: 'a@b'})], NOW);

  expect(getCheckInId(reminder.id)).toBe('a@b');
});
