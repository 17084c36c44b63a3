import type {Language} from '../../types/identifiers';
import type {DeviceLocale} from '../services/system';
import {createI18n} from './createI18n';
import {createFormatter} from './formatter';

/** Defined by TimeZoneEnvironment. Without `timeZone`, it restores the default zone. */
declare function setTimeZone(timeZone?: string): void;

const NOW = new Date(2027, 0, 11, 10);

function buildFormatter(
  language: Language,
  locale: Partial<DeviceLocale> = {},
) {
  return createFormatter(
    language,
    {
      languageTags: [language],
      uses24HourClock: true,
      firstWeekday: 0,
      ...locale,
    },
    createI18n(language).t,
  );
}

test.each([
  ['en', 'Monday, January 11'],
  ['ko', '1월 11일 월요일'],
  ['zh', '1月11日星期一'],
] as const)('formats a long date in %s', (language, expected) => {
  expect(buildFormatter(language).formatLongDate(NOW)).toBe(expected);
});

test.each([
  [10, 'Yesterday'],
  [11, 'Today'],
  [12, 'Tomorrow'],
  [13, 'Wed, Jan 13'],
])('names January %i relative to January 11', (day, expected) => {
  expect(buildFormatter('en').formatDay(new Date(2027, 0, day), NOW)).toBe(
    expected,
  );
});

test.each([
  ['en', 10, '18:30 yesterday'],
  ['en', 11, '18:30'],
  ['en', 12, '18:30 tomorrow'],
  ['en', 13, '18:30 on Wed, Jan 13'],
  ['ko', 12, '내일 18:30'],
  ['ko', 13, '1월 13일 (수) 18:30'],
  ['zh', 12, '明天 18:30'],
  ['zh', 13, '1月13日周三 18:30'],
] as const)('formats a time in %s on January %i', (language, day, expected) => {
  const date = new Date(2027, 0, day, 18, 30);

  expect(buildFormatter(language).formatDateTime(date, NOW)).toBe(expected);
});

// The English separator and the Korean day period differ between CLDR versions.
test.each([
  ['en', '00:05', /^12:05\sAM$/],
  ['en', '18:30', /^6:30\sPM$/],
  ['ko', '18:30', /^(오후|PM) 6:30$/],
  ['zh', '18:30', /^下午6:30$/],
] as const)(
  'formats a 12-hour time in %s at %s',
  (language, wallTime, expected) => {
    const formatter = buildFormatter(language, {uses24HourClock: false});

    expect(formatter.formatWallTime(wallTime)).toMatch(expected);
  },
);

test('starts a 24-hour day at 00', () => {
  expect(buildFormatter('en').formatWallTime('00:05')).toBe('00:05');
});

test.each([
  ['en', '18'],
  ['ko', '18시'],
  ['zh', '18时'],
] as const)('formats an hour in %s', (language, expected) => {
  expect(buildFormatter(language).formatHour(18)).toBe(expected);
});

test.each([
  ['en', 'Sun'],
  ['ko', '일'],
  ['zh', '周日'],
] as const)('names weekday 0 in %s', (language, expected) => {
  expect(buildFormatter(language).formatWeekday(0, 'short')).toBe(expected);
});

test('starts the week on the first weekday of the device', () => {
  const {weekdays} = buildFormatter('en', {firstWeekday: 6});

  expect(weekdays).toEqual([6, 0, 1, 2, 3, 4, 5]);
});

test.each([
  ['en', 0, '0 min'],
  ['en', 45, '45 min'],
  ['en', 120, '2 h'],
  ['en', 66, '1 h 6 min'],
  ['ko', 66, '1시간 6분'],
  ['zh', 66, '1 小时 6 分'],
] as const)(
  'formats a duration in %s of %i minutes',
  (language, minutes, expected) => {
    expect(buildFormatter(language).formatDuration(minutes)).toBe(expected);
  },
);

describe('time zones', () => {
  afterEach(() => setTimeZone());

  test('applies daylight saving', () => {
    setTimeZone('America/New_York');

    expect(buildFormatter('en').formatTime(new Date('2027-07-01T12:00Z'))).toBe(
      '08:00',
    );
  });

  test('follows a time zone change after its first use', () => {
    const date = new Date('2027-01-11T12:00Z');
    setTimeZone('America/New_York');
    const formatter = buildFormatter('en');
    formatter.formatTime(date);

    setTimeZone('Asia/Seoul');

    expect(formatter.formatTime(date)).toBe('21:00');
  });
});

test('calls the start of tomorrow midnight', () => {
  const date = new Date(2027, 0, 12);

  expect(buildFormatter('en').formatDateTime(date, NOW)).toBe('midnight');
});
