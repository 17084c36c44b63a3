import {buildSession, buildUsageDay, NOW} from '../../../test/builders';
import {describeInTimeZones} from '../../../test/timeZones';
import {splitByPurpose, splitByTarget} from './splits';
import {getWeekStats} from './weekStats';

test('sums each target over the days, the largest first', () => {
  const usage = [
    buildUsageDay({date: '2027-01-09', targetId: 'reddit', secondsUsed: 90}),
    buildUsageDay({date: '2027-01-10', targetId: 'youtube', secondsUsed: 60}),
    buildUsageDay({date: '2027-01-11', targetId: 'youtube', secondsUsed: 60}),
  ];

  expect(splitByTarget(getWeekStats(usage, NOW).days)).toEqual([
    {key: 'youtube', secondsUsed: 120},
    {key: 'reddit', secondsUsed: 90},
  ]);
});

test('leaves out a target that has only intercepts', () => {
  const usage = [buildUsageDay({interceptCount: 2})];

  expect(splitByTarget(getWeekStats(usage, NOW).days)).toEqual([]);
});

describeInTimeZones(() => {
  test.each([
    ['2027-01-04T23:59', 0],
    ['2027-01-05T00:00', 1],
    ['2027-01-11T23:59', 1],
    ['2027-01-12T00:00', 0],
  ])(
    'a session from %s adds %i purposes to the week of 5 to 11 January',
    (time, expected) => {
      const {days} = getWeekStats([], new Date('2027-01-11T10:00'));
      const session = buildSession({
        startedAt: new Date(time).toISOString(),
        secondsUsed: 60,
      });

      expect(splitByPurpose(days, [session])).toHaveLength(expected);
    },
  );
});
