import {flushSync} from 'react-dom';
import type {FakeReminder} from '../fakes/FakeReminders';
import {createSampleData} from '../sampleData';
import {relaunchWithSetup} from './persistence';
import type {Phone} from './Phone';
import {type PhoneSettings, SYSTEM_SETTING_NAMES} from './phoneSettings';

declare global {
  interface Window {
    /** Set in the phone's window once its bundle has run. */
    phoneControls?: PhoneControls;
  }
}

export interface PhoneStatus {
  settings: PhoneSettings;
  nowMs: number;
  isLaunched: boolean;
  isForeground: boolean;
  isScreenKeptAwake: boolean;
  /** Earliest first. */
  scheduledReminders: FakeReminder[];
}

/** The operations of the control panel and of the Playwright driver. */
export class PhoneControls {
  private readonly phone: Phone;

  constructor(phone: Phone) {
    this.phone = phone;
  }

  getStatus(): PhoneStatus {
    const {appLifecycle, clock, device, reminders, settings} = this.phone;
    return {
      settings,
      nowMs: clock.getNow().getTime(),
      isLaunched: !device.isSplashScreenVisible,
      isForeground: appLifecycle.isForeground(),
      isScreenKeptAwake: device.isScreenKeptAwake(),
      scheduledReminders: [...reminders.state.scheduled].sort(
        (first, second) => first.dueAtMs - second.dueAtMs,
      ),
    };
  }

  updateSettings(changes: Partial<PhoneSettings>): void {
    const settings = {...this.phone.settings, ...changes};
    if (SYSTEM_SETTING_NAMES.some(name => name in changes)) {
      this.runInBackground(() => this.phone.applySettings(settings));
    } else {
      this.phone.applySettings(settings);
    }
    if (settings.os !== this.phone.device.os) {
      this.relaunchApp();
    }
  }

  /** Changes the wall time while Errand is in the background, so a session gains no time. */
  setClock(nowMs: number): void {
    this.runInBackground(() => this.phone.clock.setNow(new Date(nowMs)));
    this.deliverDueEvents();
  }

  /** Lets time pass without a lifecycle change, so a running session counts it. */
  advanceTime(durationMs: number): void {
    this.phone.clock.advanceTime(durationMs);
    this.deliverDueEvents();
  }

  /** Fires the reminders and the intercept that the clock has made due. */
  deliverDueEvents(): void {
    this.phone.reminders.fireDueReminders();
    this.phone.appProtection.checkForegroundPackage();
  }

  goToLauncher(): void {
    this.phone.systemScreen = null;
    this.phone.appProtection.goToLauncher();
  }

  returnToApp(): void {
    this.phone.appLifecycle.setForeground(true);
  }

  launchNativeApp(packageName: string): void {
    this.phone.systemScreen = null;
    if (!this.phone.appProtection.launchApp(packageName)) {
      throw new Error(`packageName=${packageName} is not in INSTALLED_APPS`);
    }
  }

  /** Moves the clock to the earliest scheduled reminder. */
  fireNextReminder(): void {
    const [reminder] = this.getStatus().scheduledReminders;
    if (!reminder) {
      throw new Error('no reminder is scheduled');
    }
    this.setClock(reminder.dueAtMs);
  }

  /** Completes a pending purchase, or renews the subscription. */
  deliverReceipt(): void {
    this.phone.billing.deliverReceipt();
  }

  /** Moves the clock past the expiry of every purchase made so far. */
  expireSubscription(): void {
    this.setClock(this.phone.getSubscriptionExpiryMs());
  }

  crashRenderer(): void {
    this.phone.rendererCrashes.emit();
  }

  /** Kills the app without notice and launches it again. */
  relaunchApp(): void {
    location.reload();
  }

  loadSampleData(): void {
    const now = this.phone.clock.getNow();
    relaunchWithSetup({
      nowMs: now.getTime(),
      settings: {...this.phone.settings, notifications: 'granted'},
      data: createSampleData(now),
    });
  }

  resetPhone(): void {
    relaunchWithSetup({});
  }

  private runInBackground(change: () => void): void {
    const {appLifecycle} = this.phone;
    const wasForeground = appLifecycle.isForeground();
    // Without a render in between, React would batch the two changes into none.
    flushSync(() => appLifecycle.setForeground(false));
    change();
    appLifecycle.setForeground(wasForeground);
  }
}
