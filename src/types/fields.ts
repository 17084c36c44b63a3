import * as z from 'zod';
import {PLATFORM_IDS} from './identifiers';
import {countCodePoints, DAILY_LIMIT_RANGE} from './inputLimits';

export const idSchema = z.string().min(1).max(255);
export const platformIdSchema = z.enum(PLATFORM_IDS);
export const countSchema = z.int().nonnegative();
/** A UTC instant, as `Date.toISOString` writes it. */
export const timestampSchema = z.iso.datetime();
/** A local calendar day: YYYY-MM-DD. */
export const dayKeySchema = z.iso.date();
/** A local wall time: HH:mm. */
export const wallTimeSchema = z.iso.time({precision: -1});
export const dailyLimitSchema = z
  .int()
  .min(DAILY_LIMIT_RANGE.min)
  .max(DAILY_LIMIT_RANGE.max);

/** Issue messages are the codes `required` and `tooLong`, which forms translate. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .refine(text => text.trim() !== '', 'required')
    .refine(
      text => text.length <= maxLength || countCodePoints(text) <= maxLength,
      'tooLong',
    );
}
