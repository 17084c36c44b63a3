import * as z from 'zod';
import {createTextSchema, idSchema, platformIdSchema} from './fields';
import {MAX_RULE_LENGTH} from './inputLimits';

/** A block rule that the user wrote. Built-in rules are part of the config. */
export const customRuleSchema = z.object({
  id: idSchema,
  platformId: platformIdSchema,
  kind: z.enum(['pathPrefix', 'cssSelector']),
  pattern: createTextSchema(MAX_RULE_LENGTH),
  enabled: z.boolean(),
});
export type CustomRule = z.infer<typeof customRuleSchema>;
