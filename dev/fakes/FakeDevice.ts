import type {Device, DeviceLocale} from '../../src/lib/services/system';

// Shared by all instances, so that a simulated relaunch repeats no UUID.
let uuidCount = 0;

export class FakeDevice implements Device {
  readonly os: Device['os'];
  readonly appVersion = '1.0.0';
  private readonly locale: DeviceLocale = {
    languageTags: ['en-US'],
    uses24HourClock: false,
    firstWeekday: 0,
  };
  isSplashScreenVisible = true;
  hapticCount = 0;
  private readonly wakeLocks = new Set<symbol>();

  constructor(os: Device['os']) {
    this.os = os;
  }

  getLocale(): DeviceLocale {
    return {...this.locale};
  }

  createUuid(): string {
    uuidCount += 1;
    return `fa4e0000-0000-4000-8000-${String(uuidCount).padStart(12, '0')}`;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  playLightHaptic(): void {
    this.hapticCount += 1;
  }

  keepScreenAwake(): () => void {
    const wakeLock = Symbol('wakeLock');
    this.wakeLocks.add(wakeLock);
    return () => {
      this.wakeLocks.delete(wakeLock);
    };
  }

  isScreenKeptAwake(): boolean {
    return this.wakeLocks.size > 0;
  }

  setLocale(locale: Partial<DeviceLocale>): void {
    Object.assign(this.locale, locale);
  }
}
