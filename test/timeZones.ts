/** Defined by TimeZoneEnvironment. Without `timeZone`, it restores the default zone. */
declare function setTimeZone(timeZone?: string): void;

const TIME_ZONES = [
  'UTC',
  'America/New_York', // Daylight saving
  'Asia/Kolkata', // A half-hour offset
  'Australia/Lord_Howe', // Daylight saving of half an hour
  'America/Santiago', // Daylight saving that skips midnight
];

/** Only dates that are constructed inside `defineTests` are local to `timeZone`. */
export function describeInTimeZone(
  timeZone: string,
  defineTests: () => void,
): void {
  describe(`in ${timeZone}`, () => {
    beforeAll(() => setTimeZone(timeZone));
    afterAll(() => setTimeZone());

    // Covers the dates in `test.each` tables, which are built before any hook runs.
    setTimeZone(timeZone);
    defineTests();
    setTimeZone();
  });
}

export function describeInTimeZones(defineTests: () => void): void {
  for (const timeZone of TIME_ZONES) {
    describeInTimeZone(timeZone, defineTests);
  }
}
