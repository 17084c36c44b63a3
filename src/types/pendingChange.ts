import * as z from 'zod';
import {customRuleSchema} from './customRule';
import {idSchema, platformIdSchema, timestampSchema} from './fields';
import {platformSchema} from './platform';
import {protectedAppSchema} from './protectedApp';
import {routineSchema} from './routine';

const platformLimitsSchema = platformSchema.pick({
  dailyLimitMin: true,
  defaultSessionMin: true,
});
export type PlatformLimits = z.infer<typeof platformLimitsSchema>;

const appLimitsSchema = protectedAppSchema.pick({
  enabled: true,
  dailyLimitMin: true,
});
export type AppLimits = z.infer<typeof appLimitsSchema>;

const deferralSchema = z.object({appliesAt: timestampSchema});

/**
 * A loosening change that strict mode has deferred. `value` holds only the
 * fields that strict mode governs, and null deletes the record.
 */
export const pendingChangeSchema = z.discriminatedUnion('kind', [
  deferralSchema.extend({
    kind: z.literal('platformLimits'),
    recordId: platformIdSchema,
    value: platformLimitsSchema,
  }),
  deferralSchema.extend({
    kind: z.literal('routine'),
    recordId: idSchema,
    value: routineSchema.nullable(),
  }),
  deferralSchema.extend({
    kind: z.literal('customRule'),
    recordId: idSchema,
    value: customRuleSchema.nullable(),
  }),
  deferralSchema.extend({
    kind: z.literal('protectedApp'),
    recordId: idSchema,
    value: appLimitsSchema.nullable(),
  }),
  deferralSchema.extend({
    kind: z.literal('strictMode'),
    recordId: z.literal('settings'),
    value: z.boolean(),
  }),
]);
export type PendingChange = z.infer<typeof pendingChangeSchema>;

export type ChangeKind = PendingChange['kind'];
export type PendingChangeByKind = {
  [Pending in PendingChange as Pending['kind']]: Pending;
};
export type RecordId<Kind extends ChangeKind> =
  PendingChangeByKind[Kind]['recordId'];
export type ChangeValue<Kind extends ChangeKind> =
  PendingChangeByKind[Kind]['value'];

/** A record has at most one pending change. */
export interface ChangeKey<Kind extends ChangeKind = ChangeKind> {
  kind: Kind;
  recordId: RecordId<Kind>;
}

export interface Change<Kind extends ChangeKind> extends ChangeKey<Kind> {
  value: ChangeValue<Kind>;
}
