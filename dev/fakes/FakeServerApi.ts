import type {ServerApi, VerifiedEntitlement} from '../../src/lib/api/serverApi';
import {ServerApiError} from '../../src/lib/api/serverApiError';
import type {Receipt} from '../../src/lib/services/billing';
import type {Unsubscribe} from '../../src/lib/services/system';
import {Emitter} from './Emitter';

const TIMEOUT_MS = 5_000;

export class FakeServerApi implements ServerApi {
  /** The response of the config route. The app ignores the default as invalid. */
  config: unknown = {};
  /** The response of the entitlement route. Null refuses the receipt. */
  entitlement: VerifiedEntitlement | null = {
    pro: true,
    productId: 'errand_pro_monthly',
    expiresAt: '2099-01-01T00:00:00Z',
  };
  /** Applies to both routes. `timeout` rejects after TIMEOUT_MS. */
  fault: 'timeout' | 'http500' | null = null;
  /** The `version` argument of each `fetchConfig` call. */
  readonly configRequests: (number | undefined)[] = [];
  readonly receiptRequests: Receipt[] = [];
  private readonly configVersions = new Emitter<number>();

  async fetchConfig(version?: number): Promise<unknown> {
    this.configRequests.push(version);
    await this.applyFault();
    return this.config;
  }

  async verifyReceipt(receipt: Receipt): Promise<VerifiedEntitlement> {
    this.receiptRequests.push(receipt);
    await this.applyFault();
    if (!this.entitlement) {
      throw new ServerApiError('refused', 'simulated HTTP 400');
    }
    return this.entitlement;
  }

  subscribeToConfigVersions(listener: (version: number) => void): Unsubscribe {
    return this.configVersions.subscribe(listener);
  }

  hasConfigSubscriber(): boolean {
    return this.configVersions.hasListeners();
  }

  announceConfigVersion(version: number): void {
    this.configVersions.emit(version);
  }

  private async applyFault(): Promise<void> {
    if (this.fault === 'http500') {
      throw new ServerApiError('unreachable', 'simulated HTTP 500');
    }
    if (this.fault === 'timeout') {
      await new Promise(resolve => setTimeout(resolve, TIMEOUT_MS));
      throw new ServerApiError('unreachable', 'simulated timeout');
    }
  }
}
