import * as z from 'zod';
import type {CollectionValues} from './collections';

/** Raise it together with a migration whenever a stored schema changes incompatibly. */
const STORAGE_VERSION = 1;

const envelopeSchema = z.object({
  version: z.int().min(1),
  data: z.unknown().optional(),
});

export class NewerVersionError extends Error {
  constructor(version: number) {
    super(
      `stored version ${version} exceeds STORAGE_VERSION=${STORAGE_VERSION}`,
    );
  }
}

export function getStorageKey(name: string): string {
  return `errand.${name}`;
}

export function serializeData(data: unknown): string {
  return JSON.stringify({version: STORAGE_VERSION, data});
}

/**
 * Returns undefined when `text` is malformed.
 * Throws NewerVersionError when a later release wrote it.
 */
export function deserializeData(text: string): unknown {
  let envelope: z.infer<typeof envelopeSchema>;
  try {
    envelope = envelopeSchema.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
  if (envelope.version > STORAGE_VERSION) {
    throw new NewerVersionError(envelope.version);
  }
  return envelope.data;
}

/** Returns the text to store under each collection's key. */
export function serializeCollections(
  collections: Partial<CollectionValues>,
): Record<string, string> {
  return Object.fromEntries(
    Object.entries(collections).map(([name, value]) => [
      getStorageKey(name),
      serializeData(value),
    ]),
  );
}
