import type {
  AppProtection,
  InstalledApp,
  ProtectedPackage,
  ProtectionStatus,
} from '../../src/lib/services/appProtection';
import type {Clock, Unsubscribe} from '../../src/lib/services/system';
import {Emitter, LaunchEmitter} from './Emitter';
import {FakeAppLifecycle} from './FakeAppLifecycle';
import {INSTALLED_APPS} from './installedApps';

export const LAUNCHER_PACKAGE = 'com.android.launcher3';

interface AppProtectionState extends ProtectionStatus {
  protectedPackages: readonly ProtectedPackage[];
}

export class FakeAppProtection implements AppProtection {
  readonly state: AppProtectionState = {
    granted: false,
    connected: false,
    protectedPackages: [],
  };
  installedApps: readonly InstalledApp[] = INSTALLED_APPS;
  /** The launched app or the launcher; null once Errand returns to the foreground. */
  foregroundPackage: string | null = null;
  accessibilitySettingsOpenCount = 0;
  readonly settingsRequests = new Emitter();
  private readonly clock: Clock;
  private readonly appLifecycle: FakeAppLifecycle;
  private readonly statusChanges = new Emitter();
  private readonly intercepts = new LaunchEmitter<string>();
  private graceTimer: ReturnType<typeof setTimeout> | undefined;

  /** Launching an app moves `appLifecycle` to the background, and an intercept moves it back. */
  constructor(clock: Clock, appLifecycle = new FakeAppLifecycle()) {
    this.clock = clock;
    this.appLifecycle = appLifecycle;
    appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        this.foregroundPackage = null;
      }
    });
  }

  getStatus(): ProtectionStatus {
    return {granted: this.state.granted, connected: this.state.connected};
  }

  subscribeToStatus(listener: () => void): Unsubscribe {
    return this.statusChanges.subscribe(listener);
  }

  openAccessibilitySettings(): void {
    this.accessibilitySettingsOpenCount += 1;
    this.settingsRequests.emit();
  }

  disableService(): void {
    this.revokePermission();
  }

  async listLaunchableApps(): Promise<InstalledApp[]> {
    return [...this.installedApps];
  }

  async setProtectedPackages(
    packages: readonly ProtectedPackage[],
  ): Promise<void> {
    this.state.protectedPackages = packages;
    this.checkForegroundPackage();
  }

  subscribeToIntercepts(listener: (packageName: string) => void): Unsubscribe {
    return this.intercepts.subscribe(listener);
  }

  /** Also simulates the user opening the app. */
  launchApp(packageName: string): boolean {
    if (!this.installedApps.some(app => app.packageName === packageName)) {
      return false;
    }
    this.moveToForeground(packageName);
    return true;
  }

  goToLauncher(): void {
    this.moveToForeground(LAUNCHER_PACKAGE);
  }

  grantPermission(): void {
    this.setStatus({granted: true, connected: true});
  }

  revokePermission(): void {
    this.setStatus({granted: false, connected: false});
  }

  disconnectService(): void {
    this.setStatus({granted: this.state.granted, connected: false});
  }

  setStatus({granted, connected}: ProtectionStatus): void {
    if (granted !== this.state.granted || connected !== this.state.connected) {
      Object.assign(this.state, {granted, connected});
      this.statusChanges.emit();
    }
  }

  /** Runs by itself when a grace period expires. Call it after a clock change. */
  checkForegroundPackage(): void {
    clearTimeout(this.graceTimer);
    const protectedPackage = this.state.protectedPackages.find(
      ({packageName}) => packageName === this.foregroundPackage,
    );
    if (!protectedPackage || !this.state.connected) {
      return;
    }
    const graceMs =
      protectedPackage.graceUntilMs - this.clock.getNow().getTime();
    if (graceMs > 0) {
      this.graceTimer = setTimeout(
        () => this.checkForegroundPackage(),
        graceMs,
      );
      return;
    }
    this.intercepts.emit(protectedPackage.packageName);
    this.appLifecycle.setForeground(true);
  }

  private moveToForeground(packageName: string): void {
    this.appLifecycle.setForeground(false);
    this.foregroundPackage = packageName;
    this.checkForegroundPackage();
  }
}
