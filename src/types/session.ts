import * as z from 'zod';
import {
  countSchema,
  dayKeySchema,
  idSchema,
  platformIdSchema,
  timestampSchema,
} from './fields';
import {PURPOSES, type PlatformId, type Purpose} from './identifiers';

export const sessionSchema = z.object({
  id: idSchema,
  platformId: platformIdSchema,
  profileId: idSchema.nullable(),
  purpose: z.enum(PURPOSES),
  startedAt: timestampSchema,
  plannedMin: countSchema,
  extended: z.boolean(),
  /** In a checkpoint, the time of that checkpoint. */
  endedAt: timestampSchema,
  /** Null while the session runs, and when the process was killed. */
  endReason: z
    .enum(['user', 'timer', 'dailyLimit', 'routine', 'offlineQuit'])
    .nullable(),
  secondsUsed: countSchema,
  blockedCount: countSchema,
});
export type Session = z.infer<typeof sessionSchema>;
export type EndReason = NonNullable<Session['endReason']>;

/** A session whose time is not yet part of the stored usage. */
export const sessionCheckpointSchema = z.object({
  session: sessionSchema.omit({secondsUsed: true, blockedCount: true}),
  days: z.array(
    z.object({
      date: dayKeySchema,
      secondsUsed: countSchema,
      blockedCount: countSchema,
    }),
  ),
});
export type SessionCheckpoint = z.infer<typeof sessionCheckpointSchema>;
export type SessionDay = SessionCheckpoint['days'][number];

/** What the Purpose Picker passes to a session. Never stored. */
export interface SessionRequest {
  platformId: PlatformId;
  purpose: Purpose;
  /** Null selects the platform's guest container. */
  profileId: string | null;
  startUrl: string;
  plannedMin: number;
  query: string | null;
}
