import {Linking} from 'react-native';
import {getAppProtectionModule} from '../../../modules/app-protection';
import {describeOnOs} from '../../../test/native/adapterTesting';
import {links} from './links';

jest.mock('../../../modules/app-protection');

const OFFICIAL_APP = {
  iosUrl: 'example://',
  androidPackages: ['com.example.main', 'com.example.lite', 'com.example.beta'],
};

test('reports an opened URL', async () => {
  Linking.openURL.mockResolvedValue(true);

  expect(await links.openUrl('https://example.com/')).toBe(true);
});

test('reports an official app that is not installed', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
  getAppProtectionModule.mockReturnValue({launchApp: () => false});

  expect(await links.openOfficialApp(OFFICIAL_APP)).toBe(false);
});

describeOnOs('ios', () => {
  test('opens the official app by its URL', async () => {
    Linking.openURL.mockClear().mockResolvedValue(true);

    await links.openOfficialApp(OFFICIAL_APP);

    expect(Linking.openURL).toHaveBeenCalledWith('example://');
  });
});

describeOnOs('android', () => {
  test('stops at the first installed package', async () => {
    const launchApp = jest.fn(
      packageName => packageName !== 'com.example.main',
    );
    getAppProtectionModule.mockReturnValue({launchApp});

    await links.openOfficialApp(OFFICIAL_APP);

    expect(launchApp).toHaveBeenLastCalledWith('com.example.lite');
  });
});
