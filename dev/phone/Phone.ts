import {millisecondsInDay} from 'date-fns/constants';
import type {Receipt} from '../../src/lib/services/billing';
import {FakeBilling, TEST_RECEIPT} from '../../test/FakeBilling';
import {Emitter} from '../fakes/Emitter';
import {FakeAppLifecycle} from '../fakes/FakeAppLifecycle';
import {FakeAppProtection} from '../fakes/FakeAppProtection';
import {FakeClock} from '../fakes/FakeClock';
import {FakeDevice} from '../fakes/FakeDevice';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {FakeReminders} from '../fakes/FakeReminders';
import {FakeWebContainers} from '../fakes/FakeWebContainers';
import type {PhoneSettings} from './phoneSettings';

const SUBSCRIPTION_PERIOD_MS = 30 * millisecondsInDay;
const SUNDAY_FIRST_LANGUAGES = ['en-US', 'ko-KR'];

/** A system app that Errand has opened. */
export type SystemScreen = {kind: 'settings'} | {kind: 'browser'; url: string};

/** Sequential UUIDs would repeat after a reload. */
class RandomUuidDevice extends FakeDevice {
  createUuid(): string {
    return crypto.randomUUID();
  }
}

/** The simulated device on which the preview runs the app. */
export class Phone {
  readonly clock = new FakeClock();
  readonly appLifecycle = new FakeAppLifecycle();
  /** Also serves as the launcher on iOS, where it is never granted. */
  readonly appProtection = new FakeAppProtection(this.clock, this.appLifecycle);
  readonly billing = new FakeBilling(() => this.createReceipt());
  readonly network = new FakeNetwork();
  readonly reminders = new FakeReminders(this.clock);
  readonly webContainers = new FakeWebContainers();
  readonly rendererCrashes = new Emitter();
  readonly device: FakeDevice;
  systemScreen: SystemScreen | null = null;
  private appliedSettings: PhoneSettings;

  constructor(settings: PhoneSettings) {
    this.device = new RandomUuidDevice(settings.os);
    this.appliedSettings = settings;
    this.applySettings(settings);

    const openSettings = (): void => this.openSystemScreen({kind: 'settings'});
    this.appProtection.settingsRequests.subscribe(openSettings);
    this.reminders.settingsRequests.subscribe(openSettings);
    this.appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        this.systemScreen = null;
      }
    });
  }

  /** Includes the permissions that the app itself has changed. */
  get settings(): PhoneSettings {
    const {granted, connected} = this.appProtection.getStatus();
    const grantedValue = connected ? 'granted' : 'disconnected';
    return {
      ...this.appliedSettings,
      accessibility: granted ? grantedValue : 'revoked',
      notifications: this.reminders.state.permissionStatus,
    };
  }

  /** A change of `os` takes effect at the next launch. */
  applySettings(settings: PhoneSettings): void {
    const isIos = settings.os === 'ios';
    this.appliedSettings = settings;
    this.device.setLocale({
      languageTags: [settings.language],
      uses24HourClock: settings.timeFormat === '24h',
      firstWeekday: SUNDAY_FIRST_LANGUAGES.includes(settings.language) ? 0 : 1,
    });
    this.network.setOnline(settings.network !== 'offline');
    this.reminders.setPermissionStatus(settings.notifications);
    this.reminders.setPromptResult(settings.notificationPrompt);
    this.reminders.setExactAlarmsAllowed(
      isIos || settings.exactAlarms === 'granted',
    );
    this.webContainers.setIsolationSupported(
      isIos || settings.webProfiles === 'supported',
    );
    this.appProtection.setStatus({
      granted: !isIos && settings.accessibility !== 'revoked',
      connected: !isIos && settings.accessibility === 'granted',
    });
    this.applyStoreSettings(settings);
  }

  openSystemScreen(screen: SystemScreen): void {
    this.systemScreen = screen;
    this.appLifecycle.setForeground(false);
  }

  /** The development server compares an expiry with its own clock, not the phone's. */
  getSubscriptionExpiryMs(): number {
    const startMs = Math.max(this.clock.getNow().getTime(), Date.now());
    return startMs + SUBSCRIPTION_PERIOD_MS;
  }

  private applyStoreSettings({store, purchaseOutcome}: PhoneSettings): void {
    this.billing.setPurchaseOutcome(purchaseOutcome);
    this.billing.setStoreAvailable(store !== 'unavailable');
    this.billing.resumeCalls();
    if (store === 'slowPrice') {
      this.billing.pauseCalls('getLocalizedPrice');
    } else if (store === 'slowPurchase') {
      this.billing.pauseCalls('buy');
      this.billing.pauseCalls('restore');
    }
  }

  /** The token format is that of server/dev/fake_store.py. */
  private createReceipt(): Receipt {
    return {
      store: this.device.os === 'ios' ? 'apple' : 'google',
      productId: TEST_RECEIPT.productId,
      token: `test:${crypto.randomUUID()}:${this.getSubscriptionExpiryMs()}`,
    };
  }
}
