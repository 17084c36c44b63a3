import {serializeBackup, type BackupData} from '../src/lib/backup/backupFormat';
import {
  buildCheckIn,
  buildCustomRule,
  buildDraft,
  buildPlatform,
  buildProtectedApp,
  buildRoutine,
  buildUsageDay,
  NOW,
} from './builders';

export function buildBackupData(data: Partial<BackupData> = {}): BackupData {
  return {
    platforms: [],
    protectedApps: [],
    routines: [],
    customRules: [],
    pins: [],
    drafts: [],
    checkIns: [],
    usage: [],
    ...data,
  };
}

/** Has records in every section. */
export const FULL_BACKUP_DATA: BackupData = {
  platforms: [
    buildPlatform({dailyLimitMin: 45}),
    buildPlatform({id: 'instagram', order: 1}),
    buildPlatform({id: 'reddit', order: 2, enabled: false}),
  ],
  protectedApps: [buildProtectedApp()],
  routines: [buildRoutine({protectedAppIds: ['com.instagram.android']})],
  customRules: [
    buildCustomRule(),
    buildCustomRule({
      id: 'rule-2',
      kind: 'cssSelector',
      pattern: 'a[title="Live"]',
    }),
  ],
  pins: [
    {platformId: 'youtube', handle: 'mira'},
    {platformId: 'reddit', handle: 'r/pottery'},
  ],
  drafts: [buildDraft({text: 'Market day 🏺\n도자기 "sale"'})],
  checkIns: [buildCheckIn({draftId: 'draft-1', note: 'Post it'})],
  usage: [
    buildUsageDay({date: '2027-01-10', secondsUsed: 900, blockedCount: 2}),
    buildUsageDay({secondsUsed: 300}),
  ],
};

/** Returns the text of a backup that was exported at NOW. */
export function buildBackupText(data: Partial<BackupData> = {}): string {
  return serializeBackup(buildBackupData(data), NOW);
}
