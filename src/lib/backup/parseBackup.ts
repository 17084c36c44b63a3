import * as z from 'zod';
import type {CustomRule} from '../../types/customRule';
import {timestampSchema} from '../../types/fields';
import type {Pin} from '../../types/pin';
import {parseCustomRule} from '../blocking/customRules';
import {getPlatformConfig, type AppConfig} from '../config/appConfig';
import {parseHandle} from '../config/handles';
import type {PickedFile} from '../services/system';
import {BackupError} from './backupError';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_BACKUP_BYTES,
  SECTION_NAMES,
  SECTIONS,
  type BackupData,
  type BackupRecords,
  type SectionName,
} from './backupFormat';
import {assertRecordLimits} from './recordLimits';

export interface Backup {
  exportedAt: Date;
  data: BackupData;
  /** The rule patterns and pin handles that are left out, because typing them would be refused. */
  skippedValues: string[];
}

/** Every version of the format keeps these two fields. */
const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const bodySchema = z.object({
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  data: z.record(z.string(), z.unknown()),
});

/** Refuses an oversized file without reading it. */
export async function readBackupFile(
  file: PickedFile,
  config: AppConfig,
): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) {
    throw new BackupError({code: 'tooLarge'});
  }
  return parseBackup(await file.readText(), config);
}

/** Throws a BackupError that names the first fault in `text`. */
export function parseBackup(text: string, config: AppConfig): Backup {
  const body = parseBody(text);
  const data = Object.fromEntries(
    SECTION_NAMES.map(name => [name, parseSection(name, body.data[name])]),
  ) as BackupData;
  assertRecordLimits(data, 'tooManyInFile');

  // The config can change after an export, so a refused value does not mean a damaged file.
  const rules = data.customRules.map(rule => normalizeRule(rule, config));
  const pins = data.pins.map(pin => normalizePin(pin, config));
  return {
    exportedAt: new Date(body.exportedAt),
    data: {
      ...data,
      customRules: rules.filter(rule => rule !== null),
      pins: pins.filter(pin => pin !== null),
    },
    skippedValues: [
      ...data.customRules
        .filter((_, index) => !rules[index])
        .map(rule => rule.pattern),
      ...data.pins.filter((_, index) => !pins[index]).map(pin => pin.handle),
    ],
  };
}

function parseBody(text: string): z.infer<typeof bodySchema> {
  const json = parseJson(text);
  const header = headerSchema.safeParse(json).data;
  if (!header) {
    throw new BackupError({code: 'notBackup'});
  }
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION) {
    throw new BackupError({code: 'newerVersion'});
  }
  const body = bodySchema.safeParse(json).data;
  if (!body) {
    throw new BackupError({code: 'malformed'});
  }
  return body;
}

function parseJson(text: string): unknown {
  // trim also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') {
    throw new BackupError({code: 'empty'});
  }
  try {
    return JSON.parse(trimmedText);
  } catch {
    const code = text.includes(BACKUP_FORMAT) ? 'malformed' : 'notBackup';
    throw new BackupError({code});
  }
}

function parseSection<Name extends SectionName>(
  section: Name,
  values: unknown,
): BackupRecords[Name][] {
  if (!Array.isArray(values)) {
    throw new BackupError({code: 'missingSection', section});
  }
  const {schema, getKey} = SECTIONS[section];
  const seenKeys = new Set<string>();
  return values.map((value, index) => {
    const recordNumber = index + 1;
    const result = schema.safeParse(value);
    if (!result.success) {
      const fieldPath = result.error.issues[0]?.path ?? [];
      const path = z.core.toDotPath([section, index, ...fieldPath]);
      throw new BackupError({
        code: 'invalidRecord',
        section,
        recordNumber,
        path,
      });
    }
    const key = getKey(result.data);
    if (seenKeys.has(key)) {
      throw new BackupError({code: 'duplicateRecord', section, recordNumber});
    }
    seenKeys.add(key);
    return result.data;
  });
}

function normalizeRule(rule: CustomRule, config: AppConfig): CustomRule | null {
  const {platformId, kind, pattern: text} = rule;
  const result = parseCustomRule({
    config,
    platformId,
    kind,
    text,
    otherRules: [],
  });
  return 'error' in result ? null : {...rule, pattern: result.pattern};
}

function normalizePin(pin: Pin, config: AppConfig): Pin | null {
  const result = parseHandle(
    pin.handle,
    getPlatformConfig(config, pin.platformId),
  );
  return 'error' in result ? null : {...pin, handle: result.handle};
}
