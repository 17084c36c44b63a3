import createClient, {type Client} from 'openapi-fetch';
import {z} from 'zod';
import type {Receipt} from '../services/billing';
import type {Unsubscribe} from '../services/system';
import {subscribeToConfigVersions} from './configVersions';
import type {components, paths} from './schema.generated';
import {ServerApiError} from './serverApiError';

const CONFIG_FETCH_TIMEOUT_MS = 5_000;
/** Longer than the server's own deadline for a store lookup. */
const RECEIPT_TIMEOUT_MS = 20_000;
const MAX_CONFIG_BYTES = 1_000_000;
const RECEIPT_REFUSAL_STATUSES = [400, 413, 422];

export type VerifiedEntitlement = components['schemas']['Entitlement'];

/** Every rejection is a `ServerApiError`. */
export interface ServerApi {
  /** Resolves to unvalidated JSON. An announced `version` bypasses caches. */
  fetchConfig(version?: number): Promise<unknown>;
  verifyReceipt(receipt: Receipt): Promise<VerifiedEntitlement>;
  /** Reports the current version on each connection and each publication. */
  subscribeToConfigVersions(listener: (version: number) => void): Unsubscribe;
}

const entitlementSchema: z.ZodType<VerifiedEntitlement> = z.object({
  pro: z.boolean(),
  productId: z.string(),
  expiresAt: z.iso.datetime({offset: true}).nullable(),
});

export function createServerApi(baseUrl: string): ServerApi {
  const client = createClient<paths>({baseUrl, credentials: 'omit'});
  const socketBaseUrl = baseUrl.replace(/^http/, 'ws').replace(/\/$/, '');

  return {
    fetchConfig: version =>
      runRequest(CONFIG_FETCH_TIMEOUT_MS, signal =>
        requestConfig(client, version, signal),
      ),
    verifyReceipt: receipt =>
      runRequest(RECEIPT_TIMEOUT_MS, signal =>
        requestEntitlement(client, receipt, signal),
      ),
    subscribeToConfigVersions: listener =>
      subscribeToConfigVersions(`${socketBaseUrl}/config/updates`, listener),
  };
}

async function requestConfig(
  client: Client<paths>,
  version: number | undefined,
  signal: AbortSignal,
): Promise<unknown> {
  const {data, response} = await client.GET('/config/capabilities.json', {
    params: {query: {version}},
    parseAs: 'arrayBuffer',
    signal,
  });
  if (data === undefined) {
    throw new ServerApiError(
      'unreachable',
      `config request returned HTTP ${response.status} without a config`,
    );
  }
  if (data.byteLength > MAX_CONFIG_BYTES) {
    throw new ServerApiError(
      'unreachable',
      `config size ${data.byteLength} exceeds MAX_CONFIG_BYTES=${MAX_CONFIG_BYTES}`,
    );
  }
  return JSON.parse(new TextDecoder().decode(data));
}

async function requestEntitlement(
  client: Client<paths>,
  receipt: Receipt,
  signal: AbortSignal,
): Promise<VerifiedEntitlement> {
  const {data, response} = await client.POST('/entitlement/verify', {
    body: receipt,
    signal,
  });
  if (!response.ok) {
    const isRefusal = RECEIPT_REFUSAL_STATUSES.includes(response.status);
    throw new ServerApiError(
      isRefusal ? 'refused' : 'unreachable',
      `receipt verification returned HTTP ${response.status}`,
    );
  }
  return entitlementSchema.parse(data);
}

/**
 * The timer rejects as well as aborts: on Android, Expo's fetch never settles
 * a body read that is aborted after the headers have arrived.
 */
async function runRequest<Result>(
  timeoutMs: number,
  request: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => {
      reject(new Error(`request exceeded timeoutMs=${timeoutMs}`));
      controller.abort();
    }, timeoutMs);
  });

  try {
    return await Promise.race([request(controller.signal), timeout]);
  } catch (error) {
    throw error instanceof ServerApiError
      ? error
      : new ServerApiError('unreachable', String(error), {cause: error});
  } finally {
    clearTimeout(timer);
  }
}
