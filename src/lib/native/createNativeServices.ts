import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {createServerApi} from '../api/serverApi';
import type {Services} from '../services/services';
import {appLifecycle} from './appLifecycle';
import {createAppProtection} from './appProtection';
import {createBilling} from './billing';
import {Browser} from './Browser';
import {clock} from './clock';
import {createDevice} from './device';
import {links} from './links';
import {createNetwork} from './network';
import {createReminders} from './reminders';
import {getServerUrl} from './serverUrl';
import {createSharing} from './sharing';
import {createWebContainers} from './webContainers';

/** Call once, before the first render. */
export function createNativeServices(): Services {
  return {
    api: createServerApi(getServerUrl()),
    appLifecycle,
    appProtection: Platform.OS === 'android' ? createAppProtection() : null,
    billing: createBilling(),
    Browser,
    clock,
    device: createDevice(),
    links,
    network: createNetwork(),
    reminders: createReminders(),
    sharing: createSharing(),
    storage: AsyncStorage,
    webContainers: createWebContainers(),
  };
}
