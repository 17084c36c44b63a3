import * as z from 'zod';
import {
  createTextSchema,
  idSchema,
  platformIdSchema,
  wallTimeSchema,
} from './fields';
import {MAX_LABEL_LENGTH} from './inputLimits';

export const ROUTINE_KINDS = ['focus', 'sleep'] as const;
export type RoutineKind = (typeof ROUTINE_KINDS)[number];

/** Issue messages are codes, which the routine editor translates. */
export const routineSchema = z
  .object({
    id: idSchema,
    name: createTextSchema(MAX_LABEL_LENGTH),
    kind: z.enum(ROUTINE_KINDS),
    /** The days on which the window starts. 0 is Sunday. */
    weekdays: z.array(z.int().min(0).max(6)).min(1, 'noWeekday').max(7),
    startTime: wallTimeSchema,
    endTime: wallTimeSchema,
    platformIds: z.array(platformIdSchema),
    /** Package names. */
    protectedAppIds: z.array(idSchema),
    enabled: z.boolean(),
  })
  .refine(routine => routine.startTime !== routine.endTime, {
    path: ['endTime'],
    message: 'sameTime',
  })
  .refine(
    routine => routine.platformIds.length + routine.protectedAppIds.length > 0,
    {path: ['platformIds'], message: 'noTarget'},
  );
export type Routine = z.infer<typeof routineSchema>;
