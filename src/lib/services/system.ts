export type Unsubscribe = () => void;

/** Every method rejects when the underlying storage fails. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export interface Clock {
  /** Wall time, which the user can change. */
  getNow(): Date;
  /** Only the difference between two foreground readings is meaningful. */
  getMonotonicMs(): number;
}

export interface AppLifecycle {
  isForeground(): boolean;
  /** Calls `listener` only when the value changes. */
  subscribe(listener: (isForeground: boolean) => void): Unsubscribe;
}

export interface Network {
  /** True until the operating system reports that there is no connection. */
  isOnline(): boolean;
  /** Calls `listener` only when the value changes. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceLocale {
  /** BCP 47 tags in order of preference. Never empty. */
  languageTags: readonly string[];
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}

export interface Device {
  os: 'ios' | 'android';
  appVersion: string;
  getLocale(): DeviceLocale;
  createUuid(): string;
  hideSplashScreen(): void;
  playLightHaptic(): void;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
}

export interface Links {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  /** Opens Errand's page in the system settings. */
  openAppSettings(): Promise<void>;
  /**
   * Launches the first installed of `androidPackages` on Android, and
   * `iosUrl` on iOS. Resolves to false when the app is not installed.
   */
  openOfficialApp(app: {
    iosUrl: string;
    androidPackages: readonly string[];
  }): Promise<boolean>;
}

export interface PickedFile {
  sizeBytes: number;
  readText(): Promise<string>;
}

/** Dismissing the share sheet is not an error. */
export interface Sharing {
  copyText(text: string): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Resolves to false when the user dismisses the share sheet. */
  shareJsonFile(fileName: string, content: string): Promise<boolean>;
  /** Resolves to null when the user dismisses the file picker. */
  pickFile(): Promise<PickedFile | null>;
}
