import {describeInTimeZones} from '../../../test/timeZones';
import {getTimeSince} from './timeSince';

describeInTimeZones(() => {
  test.each([
    ['2027-01-11T10:30', {unit: 'now', count: 0}],
    ['2027-01-11T09:59:30', {unit: 'now', count: 0}],
    ['2027-01-11T09:40', {unit: 'minutes', count: 20}],
    ['2027-01-11T07:10', {unit: 'hours', count: 2}],
    ['2027-01-10T23:00', {unit: 'yesterday', count: 1}],
    ['2027-01-08T23:00', {unit: 'days', count: 3}],
  ])('at 10:00 on 11 January, %s is %j', (localTime, expected) => {
    expect(
      getTimeSince(new Date(localTime), new Date(2027, 0, 11, 10, 0)),
    ).toEqual(expected);
  });
});
