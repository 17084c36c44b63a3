import {describeOnOs} from '../../../test/native/adapterTesting';
import {createNativeServices} from './createNativeServices';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-notifications', () => ({setNotificationHandler: jest.fn()}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-webview', () => ({}));
jest.mock('../../../modules/web-containers');
jest.mock('../../../modules/app-protection', () => ({
  getAppProtectionModule: () => ({
    getStatus: () => ({granted: true, connected: false}),
  }),
}));

test('stores values in AsyncStorage', async () => {
  await createNativeServices().storage.setItem('drafts', '[]');

  expect(await createNativeServices().storage.getItem('drafts')).toBe('[]');
});

describeOnOs('android', () => {
  test('provides App Protection', () => {
    expect(createNativeServices().appProtection.getStatus()).toEqual({
      granted: true,
      connected: false,
    });
  });
});

describeOnOs('ios', () => {
  test('has no App Protection', () => {
    expect(createNativeServices().appProtection).toBeNull();
  });
});
