import type * as z from 'zod';
import {backoffCountsSchema} from '../../types/backoff';
import {checkInSchema} from '../../types/checkIn';
import {customRuleSchema} from '../../types/customRule';
import {draftSchema} from '../../types/draft';
import {entitlementSchema} from '../../types/entitlement';
import {pendingChangeSchema} from '../../types/pendingChange';
import {pinSchema} from '../../types/pin';
import {platformSchema} from '../../types/platform';
import {guestContainerSchema, profileSchema} from '../../types/profile';
import {protectedAppSchema} from '../../types/protectedApp';
import {routineSchema} from '../../types/routine';
import {sessionCheckpointSchema, sessionSchema} from '../../types/session';
import {DEFAULT_SETTINGS, settingsSchema} from '../../types/settings';
import {usageDaySchema} from '../../types/usage';

export interface ParseResult<T> {
  /** Whatever was valid. */
  value: T;
  isDamaged: boolean;
}

export interface Collection<T> {
  initialValue: T;
  parseData(data: unknown): ParseResult<T>;
}

function defineList<T>(recordSchema: z.ZodType<T>): Collection<T[]> {
  return {
    initialValue: [],
    parseData(data) {
      if (!Array.isArray(data)) {
        return {value: [], isDamaged: true};
      }
      const value = data
        .map(record => recordSchema.safeParse(record).data)
        .filter(record => record !== undefined);
      return {value, isDamaged: value.length < data.length};
    },
  };
}

function defineValue<T>(schema: z.ZodType<T>, initialValue: T): Collection<T> {
  return {
    initialValue,
    parseData(data) {
      const result = schema.safeParse(data);
      return result.success
        ? {value: result.data, isDamaged: false}
        : {value: initialValue, isDamaged: true};
    },
  };
}

export const COLLECTIONS = {
  backoffCounts: defineValue(backoffCountsSchema.nullable(), null),
  checkIns: defineList(checkInSchema),
  customRules: defineList(customRuleSchema),
  drafts: defineList(draftSchema),
  entitlement: defineValue(entitlementSchema.nullable(), null),
  guestContainers: defineList(guestContainerSchema),
  pendingChanges: defineList(pendingChangeSchema),
  pins: defineList(pinSchema),
  platforms: defineList(platformSchema),
  profiles: defineList(profileSchema),
  protectedApps: defineList(protectedAppSchema),
  routines: defineList(routineSchema),
  sessionCheckpoint: defineValue(sessionCheckpointSchema.nullable(), null),
  sessions: defineList(sessionSchema),
  settings: defineValue(settingsSchema, DEFAULT_SETTINGS),
  usage: defineList(usageDaySchema),
};

export type CollectionName = keyof typeof COLLECTIONS;
export type CollectionValues = {
  [Name in CollectionName]: (typeof COLLECTIONS)[Name]['initialValue'];
};

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];
