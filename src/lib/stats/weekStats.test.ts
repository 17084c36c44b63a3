import {buildUsageDay, NOW} from '../../../test/builders';
import {describeInTimeZones} from '../../../test/timeZones';
import {getWeekStats, isWeekEmpty} from './weekStats';

/** The week that ends at NOW is 5 to 11 January. */
function getStats(secondsByDate) {
  const usage = Object.entries(secondsByDate).map(([date, secondsUsed]) =>
    buildUsageDay({date, secondsUsed}),
  );
  return getWeekStats(usage, NOW);
}

describeInTimeZones(() => {
  test.each([
    ['2027-03-15T00:10', [9, 10, 11, 12, 13, 14, 15]],
    ['2027-04-07T23:50', [1, 2, 3, 4, 5, 6, 7]],
    ['2027-09-08T00:10', [2, 3, 4, 5, 6, 7, 8]],
  ])('lists seven calendar days at %s', (time, expected) => {
    const {days} = getWeekStats([], new Date(time));

    expect(days.map(day => day.startsAt.getDate())).toEqual(expected);
  });
});

test('averages the first week over the days since the first use', () => {
  const stats = getStats({'2027-01-09': 600, '2027-01-11': 300});

  expect(stats).toMatchObject({averagedDayCount: 3, averageSeconds: 300});
});

test('averages over seven days once older usage exists', () => {
  const stats = getStats({'2026-06-01': 60, '2027-01-11': 700});

  expect(stats.averageSeconds).toBe(100);
});

test('has no comparison on the seventh day', () => {
  expect(getStats({'2027-01-05': 600}).comparison).toBeNull();
});

test('compares with the seven days before, and no earlier day', () => {
  const stats = getStats({
    '2026-12-28': 9000,
    '2026-12-29': 700,
    '2027-01-04': 700,
    '2027-01-05': 1050,
  });

  expect(stats.comparison).toEqual({
    previousAverageSeconds: 200,
    changePercent: -25,
  });
});

test('compares daily averages when the previous week is partial', () => {
  const stats = getStats({'2027-01-04': 600, '2027-01-11': 4200});

  expect(stats.comparison?.changePercent).toBe(0);
});

test('is empty after two weeks without usage', () => {
  expect(isWeekEmpty(getStats({'2026-12-28': 600}))).toBe(true);
});

test('is not empty while the previous week has usage', () => {
  expect(isWeekEmpty(getStats({'2027-01-04': 600}))).toBe(false);
});
