/** Text lengths are in Unicode code points. */
export const MAX_LABEL_LENGTH = 40;
export const MAX_QUERY_LENGTH = 200;
export const MAX_NOTE_LENGTH = 200;
export const MAX_RULE_LENGTH = 500;
export const MAX_DRAFT_LENGTH = 2200;

export const MAX_RULE_COUNT = 200;
export const MAX_DRAFT_COUNT = 200;
export const MAX_CHECK_IN_COUNT = 200;
export const MAX_ROUTINE_COUNT = 50;
export const MAX_PROFILES_PER_PLATFORM = 10;
export const MAX_PINS_PER_PLATFORM = 50;

export interface MinuteRange {
  min: number;
  max: number;
}

export const DAILY_LIMIT_RANGE: MinuteRange = {min: 5, max: 240};
export const TIMED_BROWSE_RANGE: MinuteRange = {min: 1, max: 60};

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
