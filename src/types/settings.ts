import * as z from 'zod';
import {dailyLimitSchema} from './fields';
import {LANGUAGES} from './identifiers';

export const settingsSchema = z.object({
  onboarded: z.boolean(),
  /** The daily limit of a newly added platform or protected app. */
  defaultDailyLimitMin: dailyLimitSchema,
  theme: z.enum(['system', 'light', 'dark', 'custom']),
  customTheme: z
    .object({
      accentColor: z.string().regex(/^#[0-9A-F]{6}$/),
      base: z.enum(['light', 'dark']),
    })
    .nullable(),
  language: z.enum(['system', ...LANGUAGES]),
  protectionEnabled: z.boolean(),
  /** True from accepting the disclosure until the permission is first granted. */
  protectionSetupPending: z.boolean(),
  strictMode: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboarded: false,
  defaultDailyLimitMin: 30,
  theme: 'system',
  customTheme: null,
  language: 'system',
  protectionEnabled: false,
  protectionSetupPending: false,
  strictMode: false,
};
