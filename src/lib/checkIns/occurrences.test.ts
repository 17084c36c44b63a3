import {lightFormat} from 'date-fns/lightFormat';
import {buildCheckIn} from '../../../test/builders';
import {describeInTimeZone, describeInTimeZones} from '../../../test/timeZones';
import {
  canToggleDone,
  getCurrentOccurrence,
  getOccurrenceStatus,
  listOccurrenceTimes,
  setOccurrenceDone,
} from './occurrences';

const formatLocal = date => lightFormat(date, "yyyy-MM-dd'T'HH:mm");

function buildRepeat(repeat, localTime) {
  return buildCheckIn({repeat, at: new Date(localTime).toISOString()});
}

describeInTimeZones(() => {
  test.each([
    ['none', '2027-01-11T18:29', ['2027-01-11T18:30']],
    ['none', '2027-01-11T18:30', []],
    ['daily', '2027-01-01T00:00', ['2027-01-11T18:30', '2027-01-12T18:30']],
    ['daily', '2027-01-11T18:30', ['2027-01-12T18:30', '2027-01-13T18:30']],
    ['daily', '2027-07-01T18:29', ['2027-07-01T18:30', '2027-07-02T18:30']],
    ['weekly', '2027-01-12T09:00', ['2027-01-18T18:30', '2027-01-25T18:30']],
    ['weekly', '2027-07-05T18:31', ['2027-07-12T18:30', '2027-07-19T18:30']],
  ])('lists the times of repeat %s after %s', (repeat, after, expected) => {
    const checkIn = buildRepeat(repeat, '2027-01-11T18:30');

    const times = listOccurrenceTimes(checkIn, new Date(after), 2);

    expect(times.map(formatLocal)).toEqual(expected);
  });

  test('keeps the wall time for a whole year', () => {
    const checkIn = buildRepeat('daily', '2027-01-11T18:30');

    const times = listOccurrenceTimes(checkIn, new Date(0), 365);

    expect(new Set(times.map(at => lightFormat(at, 'HH:mm')))).toEqual(
      new Set(['18:30']),
    );
  });

  test('advances a repeat that is marked done', () => {
    const now = new Date('2027-01-11T10:00');
    const occurrence = getCurrentOccurrence(
      buildRepeat('weekly', '2027-01-11T18:30'),
      now,
    );

    const checkIn = setOccurrenceDone(occurrence, true);

    expect(formatLocal(getCurrentOccurrence(checkIn, now).at)).toBe(
      '2027-01-18T18:30',
    );
  });
});

describeInTimeZone('America/New_York', () => {
  test('returns to its wall time after an occurrence in the skipped hour is done', () => {
    const now = new Date('2027-03-14T10:00');
    const occurrence = getCurrentOccurrence(
      buildRepeat('daily', '2027-03-13T02:30'),
      now,
    );

    const checkIn = setOccurrenceDone(occurrence, true);

    expect(formatLocal(getCurrentOccurrence(checkIn, now).at)).toBe(
      '2027-03-15T02:30',
    );
  });
});

test('restores a repeat that is marked not done', () => {
  const at = new Date('2027-01-11T18:30');
  const checkIn = {...buildRepeat('daily', at), doneThrough: at.toISOString()};

  const restored = setOccurrenceDone({checkIn, at}, false);

  expect(
    getOccurrenceStatus({checkIn: restored, at}, new Date('2027-01-11T10:00')),
  ).toBe('upcoming');
});

test('skips the repeats that were missed on earlier days', () => {
  const checkIn = buildRepeat('daily', '2027-01-11T18:30');

  const {at} = getCurrentOccurrence(checkIn, new Date('2027-01-20T19:00'));

  expect(formatLocal(at)).toBe('2027-01-20T18:30');
});

test('keeps a missed one-time check-in overdue', () => {
  const now = new Date('2027-01-20T10:00');

  const occurrence = getCurrentOccurrence(
    buildRepeat('none', '2027-01-11T18:30'),
    now,
  );

  expect(getOccurrenceStatus(occurrence, now)).toBe('overdue');
});

test('does not let a later repeat be marked done before the current one', () => {
  const checkIn = buildRepeat('daily', '2027-01-11T18:30');
  const at = new Date('2027-01-12T18:30');

  expect(canToggleDone({checkIn, at}, new Date('2027-01-11T10:00'))).toBe(
    false,
  );
});
