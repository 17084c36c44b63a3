import type * as z from 'zod';
import {checkInSchema, type CheckIn} from '../../types/checkIn';
import {customRuleSchema, type CustomRule} from '../../types/customRule';
import {draftSchema, type Draft} from '../../types/draft';
import {pinSchema, type Pin} from '../../types/pin';
import {platformSchema, type Platform} from '../../types/platform';
import {protectedAppSchema, type ProtectedApp} from '../../types/protectedApp';
import {routineSchema, type Routine} from '../../types/routine';
import {usageDaySchema, type UsageDay} from '../../types/usage';
import {getDayKey} from '../time/dayKey';

export const BACKUP_FORMAT = 'errand-backup';
/** Raise it whenever an earlier release could misread the file. */
export const BACKUP_VERSION = 1;
export const MAX_BACKUP_MEGABYTES = 5;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

export interface BackupRecords {
  platforms: Platform;
  protectedApps: ProtectedApp;
  routines: Routine;
  customRules: CustomRule;
  pins: Pin;
  drafts: Draft;
  checkIns: CheckIn;
  usage: UsageDay;
}

export type SectionName = keyof BackupRecords;
export type BackupData = {[Name in SectionName]: BackupRecords[Name][]};

interface Section<T> {
  schema: z.ZodType<T>;
  /** Two records with one key are versions of the same record. */
  getKey(record: T): string;
}

const getId = ({id}: {id: string}): string => id;

export const SECTIONS: {[Name in SectionName]: Section<BackupRecords[Name]>} = {
  platforms: {schema: platformSchema, getKey: getId},
  protectedApps: {
    schema: protectedAppSchema
      .omit({graceUntil: true})
      .transform(app => ({...app, graceUntil: null})),
    getKey: app => app.packageName,
  },
  routines: {schema: routineSchema, getKey: getId},
  customRules: {schema: customRuleSchema, getKey: getId},
  pins: {schema: pinSchema, getKey: pin => `${pin.platformId} ${pin.handle}`},
  drafts: {schema: draftSchema, getKey: getId},
  checkIns: {schema: checkInSchema, getKey: getId},
  usage: {
    schema: usageDaySchema.omit({appliedSessionId: true}),
    getKey: row => `${row.date} ${row.targetId}`,
  },
};

export const SECTION_NAMES = Object.keys(SECTIONS) as SectionName[];

/** These describe a grace period or a session on one phone. SECTIONS ignores them too. */
const DEVICE_FIELDS = ['graceUntil', 'appliedSessionId'];

export function serializeBackup(data: BackupData, now: Date): string {
  return JSON.stringify(
    {
      format: BACKUP_FORMAT,
      version: BACKUP_VERSION,
      exportedAt: now.toISOString(),
      data,
    },
    (key, value) => (DEVICE_FIELDS.includes(key) ? undefined : value),
  );
}

export function getBackupFileName(now: Date): string {
  return `${BACKUP_FORMAT}-${getDayKey(now)}.json`;
}

/** Counts as the user would: the platforms on Home, and the days with usage. */
export function countRecords(data: BackupData, name: SectionName): number {
  switch (name) {
    case 'platforms':
      return data.platforms.filter(({enabled}) => enabled).length;
    case 'usage':
      return new Set(data.usage.map(({date}) => date)).size;
    default:
      return data[name].length;
  }
}
