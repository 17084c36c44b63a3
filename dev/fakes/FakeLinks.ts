import type {Links} from '../../src/lib/services/system';

type OfficialApp = Parameters<Links['openOfficialApp']>[0];

export class FakeLinks implements Links {
  readonly openedUrls: string[] = [];
  readonly openedOfficialApps: OfficialApp[] = [];
  appSettingsOpenCount = 0;
  canOpenUrls = true;
  areOfficialAppsInstalled = true;

  async openUrl(url: string): Promise<boolean> {
    if (this.canOpenUrls) {
      this.openedUrls.push(url);
    }
    return this.canOpenUrls;
  }

  async openAppSettings(): Promise<void> {
    this.appSettingsOpenCount += 1;
  }

  async openOfficialApp(app: OfficialApp): Promise<boolean> {
    if (this.areOfficialAppsInstalled) {
      this.openedOfficialApps.push(app);
    }
    return this.areOfficialAppsInstalled;
  }
}
