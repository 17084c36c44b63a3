import {describeInTimeZone} from './timeZones';

const DEFAULT_OFFSET = new Date(2027, 0, 11).getTimezoneOffset();

describeInTimeZone('Asia/Kolkata', () => {
  const dateFromDefinition = new Date(2027, 0, 11, 10, 0);

  test('applies the zone to a date built in a test', () => {
    expect(new Date(2027, 0, 11, 10, 0).toISOString()).toBe(
      '2027-01-11T04:30:00.000Z',
    );
  });

  test('applies the zone to a date built while tests are defined', () => {
    expect(dateFromDefinition.toISOString()).toBe('2027-01-11T04:30:00.000Z');
  });

  test('applies the zone under fake timers', () => {
    jest.useFakeTimers({now: new Date('2027-01-11T04:30:00.000Z')});

    expect(new Date().getHours()).toBe(10);
  });
});

describeInTimeZone('America/New_York', () => {
  test('applies daylight saving', () => {
    expect(new Date(2027, 6, 1).getTimezoneOffset()).toBe(240);
  });

  test('applies the zone to Intl', () => {
    expect(Intl.DateTimeFormat().resolvedOptions().timeZone).toBe(
      'America/New_York',
    );
  });
});

test('restores the default zone after the block', () => {
  expect(new Date(2027, 0, 11).getTimezoneOffset()).toBe(DEFAULT_OFFSET);
});
