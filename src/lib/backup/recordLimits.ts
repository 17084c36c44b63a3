import {PLATFORM_IDS} from '../../types/identifiers';
import {
  MAX_CHECK_IN_COUNT,
  MAX_DRAFT_COUNT,
  MAX_PINS_PER_PLATFORM,
  MAX_ROUTINE_COUNT,
  MAX_RULE_COUNT,
} from '../../types/inputLimits';
import {BackupError} from './backupError';
import type {BackupData, SectionName} from './backupFormat';

/** Throws a BackupError with `code` when `data` has more records than the editors permit. */
export function assertRecordLimits(
  data: BackupData,
  code: 'tooManyInFile' | 'tooManyAfterMerge',
): void {
  function assertCount(
    section: SectionName,
    count: number,
    maxCount: number,
  ): void {
    if (count > maxCount) {
      const excessCount = count - maxCount;
      throw new BackupError({code, section, maxCount, excessCount});
    }
  }

  assertCount('routines', data.routines.length, MAX_ROUTINE_COUNT);
  assertCount('customRules', data.customRules.length, MAX_RULE_COUNT);
  assertCount('drafts', data.drafts.length, MAX_DRAFT_COUNT);
  assertCount('checkIns', data.checkIns.length, MAX_CHECK_IN_COUNT);
  for (const platformId of PLATFORM_IDS) {
    const pins = data.pins.filter(pin => pin.platformId === platformId);
    assertCount('pins', pins.length, MAX_PINS_PER_PLATFORM);
  }
}
