import {Platform} from 'react-native';
import {FakeAppLifecycle} from '../dev/fakes/FakeAppLifecycle';
import {FakeAppProtection} from '../dev/fakes/FakeAppProtection';
import {FakeClock} from '../dev/fakes/FakeClock';
import {FakeDevice} from '../dev/fakes/FakeDevice';
import {FakeLinks} from '../dev/fakes/FakeLinks';
import {FakeNetwork} from '../dev/fakes/FakeNetwork';
import {FakeReminders} from '../dev/fakes/FakeReminders';
import {FakeServerApi} from '../dev/fakes/FakeServerApi';
import {FakeSharing} from '../dev/fakes/FakeSharing';
import {FakeStorage} from '../dev/fakes/FakeStorage';
import {FakeWebContainers} from '../dev/fakes/FakeWebContainers';
import type {Services} from '../src/lib/services/services';
import {
  COLLECTIONS,
  type CollectionName,
  type CollectionValues,
} from '../src/lib/store/collections';
import {
  deserializeData,
  getStorageKey,
  serializeCollections,
} from '../src/lib/store/storageFormat';
import {ONBOARDED_DATA} from './builders';
import {FakeBilling} from './FakeBilling';
import {FakeBrowser} from './FakeBrowser';

export interface FakeServices extends Services {
  api: FakeServerApi;
  appLifecycle: FakeAppLifecycle;
  appProtection: FakeAppProtection | null;
  billing: FakeBilling;
  /** Controls the component in `Browser`. */
  browser: FakeBrowser;
  clock: FakeClock;
  device: FakeDevice;
  links: FakeLinks;
  network: FakeNetwork;
  reminders: FakeReminders;
  sharing: FakeSharing;
  storage: FakeStorage;
  webContainers: FakeWebContainers;
}

/**
 * Stores `data` on top of an onboarded user with YouTube and Instagram.
 * `os` defaults to that of the Jest project.
 */
export function createFakeServices(
  data: Partial<CollectionValues> = {},
  os: 'ios' | 'android' = Platform.OS === 'ios' ? 'ios' : 'android',
): FakeServices {
  const appLifecycle = new FakeAppLifecycle();
  const browser = new FakeBrowser();
  const clock = new FakeClock();
  return {
    api: new FakeServerApi(),
    appLifecycle,
    appProtection:
      os === 'android' ? new FakeAppProtection(clock, appLifecycle) : null,
    billing: new FakeBilling(),
    browser,
    Browser: browser.Component,
    clock,
    device: new FakeDevice(os),
    links: new FakeLinks(),
    network: new FakeNetwork(),
    reminders: new FakeReminders(clock),
    sharing: new FakeSharing(),
    storage: new FakeStorage(
      serializeCollections({...ONBOARDED_DATA, ...data}),
    ),
    webContainers: new FakeWebContainers(),
  };
}

export function readCollection<Name extends CollectionName>(
  {storage}: FakeServices,
  name: Name,
): CollectionValues[Name] {
  const text = storage.items.get(getStorageKey(name));
  const value =
    text === undefined ? COLLECTIONS[name].initialValue : deserializeData(text);
  return value as CollectionValues[Name];
}
