import {Linking, Platform} from 'react-native';
import {getAppProtectionModule} from '../../../modules/app-protection';
import type {Links} from '../services/system';

/** Avoids canOpenURL, which answers only for schemes that are declared at build time. */
async function openUrl(url: string): Promise<boolean> {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const links: Links = {
  openUrl,
  openAppSettings: () => Linking.openSettings(),
  async openOfficialApp({iosUrl, androidPackages}) {
    if (Platform.OS === 'ios') {
      return openUrl(iosUrl);
    }
    return androidPackages.some(packageName =>
      getAppProtectionModule().launchApp(packageName),
    );
  },
};
