import {describeInTimeZone, describeInTimeZones} from '../../../test/timeZones';
import {getDayKey} from './dayKey';

describeInTimeZones(() => {
  test.each([
    ['2027-01-11T23:59:59', '2027-01-11'],
    ['2027-01-12T00:00:00', '2027-01-12'],
    ['2027-03-14T23:59:59', '2027-03-14'],
    ['2027-09-05T00:00:00', '2027-09-05'],
    ['2027-11-07T23:59:59', '2027-11-07'],
  ])('local time %s belongs to %s', (time, expected) => {
    expect(getDayKey(new Date(time))).toBe(expected);
  });
});

describeInTimeZone('Asia/Kolkata', () => {
  test('starts the day at 18:30 UTC', () => {
    expect(getDayKey(new Date('2027-01-11T18:30Z'))).toBe('2027-01-12');
  });
});
