import {buildCheckIn, NOW} from '../../../test/builders';
import {describeInTimeZones} from '../../../test/timeZones';
import {
  findNextOccurrence,
  getPlannedDayKeys,
  listDayOccurrences,
} from './agenda';

function buildCheckInAt(localTime, overrides) {
  return buildCheckIn({
    id: localTime,
    at: new Date(localTime).toISOString(),
    ...overrides,
  });
}

describeInTimeZones(() => {
  test('marks the remaining days of a weekly check-in', () => {
    const now = new Date('2027-09-05T10:00');
    const checkIn = buildCheckInAt('2027-08-01T08:00', {repeat: 'weekly'});

    expect(getPlannedDayKeys([checkIn], now, now)).toEqual([
      '2027-09-05',
      '2027-09-12',
      '2027-09-19',
      '2027-09-26',
    ]);
  });

  test('lists a day from midnight to its last minute, in order', () => {
    const day = new Date('2027-01-12T12:00');
    const checkIns = [
      '2027-01-13T00:00',
      '2027-01-12T23:59',
      '2027-01-12T00:00',
      '2027-01-11T23:59',
    ].map(time => buildCheckInAt(time));

    const occurrences = listDayOccurrences(checkIns, day, day);

    expect(occurrences.map(({checkIn}) => checkIn.id)).toEqual([
      '2027-01-12T00:00',
      '2027-01-12T23:59',
    ]);
  });
});

test('does not list past repeats', () => {
  const checkIn = buildCheckInAt('2027-01-01T08:00', {repeat: 'daily'});

  expect(
    listDayOccurrences([checkIn], new Date('2027-01-10T00:00'), NOW),
  ).toEqual([]);
});

describe('findNextOccurrence', () => {
  test.each([
    ['the earliest upcoming', ['2027-01-12T09:00', '2027-01-11T18:30']],
    ['a just due over an upcoming', ['2027-01-11T18:30', '2027-01-11T09:30']],
    [
      'an upcoming over a long overdue',
      ['2027-01-11T08:00', '2027-01-11T18:30'],
    ],
    ['the latest overdue', ['2027-01-09T08:00', '2027-01-10T08:00']],
  ])('prefers %s check-in', (_description, [other, expected]) => {
    const checkIns = [buildCheckInAt(other), buildCheckInAt(expected)];

    expect(findNextOccurrence(checkIns, NOW).checkIn.id).toBe(expected);
  });

  test('ignores a done check-in', () => {
    expect(findNextOccurrence([buildCheckIn({done: true})], NOW)).toBeNull();
  });
});
