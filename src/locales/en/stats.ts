export const stats = {
  title: 'Stats',
  dailyAverage_one: 'Daily average, {{count}} day so far',
  dailyAverage_other: 'Daily average, last {{count}} days',
  showWeek: 'Show week',
  chart: 'Minutes per day, last 7 days',
  underOneMinute: 'Under 1 min',
  underOne: '<1',
  change: {
    less: '{{percent}}% less',
    more: '{{percent}}% more',
    same: 'No change',
  },
  comparison: 'The week before: {{duration}} a day',
  noComparison: 'No earlier week to compare with yet',
  blocked: 'blocked',
  intercepts_one: 'app pause',
  intercepts_other: 'app pauses',
  byPlatform: 'By platform',
  byPurpose: 'By purpose',
  removedApp: 'Removed app',
  noTimeOnDay: 'No time spent on this day',
  noTimeInWeek: 'No time spent in the last 7 days',
  historyFailure: {
    title: 'Your sessions couldn’t be loaded',
    message: 'The rest of your stats are up to date.',
  },
  empty: {
    title: 'Your week starts here',
    message:
      'Open a platform with a purpose. Your minutes and blocked feeds will show up here.',
    action: 'Choose a platform',
  },
};
