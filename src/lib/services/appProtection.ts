import type {Unsubscribe} from './system';

export interface ProtectionStatus {
  /** The accessibility service is enabled in the system settings. */
  granted: boolean;
  /** The system has bound the service. A granted service can be disconnected. */
  connected: boolean;
}

export interface InstalledApp {
  packageName: string;
  label: string;
  iconUri: string;
}

export interface ProtectedPackage {
  packageName: string;
  /** Epoch milliseconds until which the app opens freely; 0 without a grace period. */
  graceUntilMs: number;
}

export interface AppProtection {
  getStatus(): ProtectionStatus;
  /** Calls `listener` when the service connects or disconnects. */
  subscribeToStatus(listener: () => void): Unsubscribe;
  openAccessibilitySettings(): void;
  /** Turns the service off in the system settings, which revokes the grant. */
  disableService(): void;
  /** Excludes Errand, the launcher, the dialer and the system settings. */
  listLaunchableApps(): Promise<InstalledApp[]>;
  /** Replaces the list that the service reads while JavaScript is not running. */
  setProtectedPackages(packages: readonly ProtectedPackage[]): Promise<void>;
  /** Also reports, once, the intercept that launched the app. */
  subscribeToIntercepts(listener: (packageName: string) => void): Unsubscribe;
  /** Returns false when the app is not installed. */
  launchApp(packageName: string): boolean;
  goToLauncher(): void;
}
