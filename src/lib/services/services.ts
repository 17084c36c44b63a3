import type {ComponentType} from 'react';
import type {ServerApi} from '../api/serverApi';
import type {AppProtection} from './appProtection';
import type {Billing} from './billing';
import type {BrowserProps, WebContainers} from './browser';
import type {Reminders} from './reminders';
import type {
  AppLifecycle,
  Clock,
  Device,
  KeyValueStorage,
  Links,
  Network,
  Sharing,
} from './system';

/** Everything that `App` needs from the device and the server. */
export interface Services {
  api: ServerApi;
  appLifecycle: AppLifecycle;
  /** Null on iOS. */
  appProtection: AppProtection | null;
  billing: Billing;
  Browser: ComponentType<BrowserProps>;
  clock: Clock;
  device: Device;
  links: Links;
  network: Network;
  reminders: Reminders;
  sharing: Sharing;
  storage: KeyValueStorage;
  webContainers: WebContainers;
}
