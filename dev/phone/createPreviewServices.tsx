import {createServerApi, type ServerApi} from '../../src/lib/api/serverApi';
import {ServerApiError} from '../../src/lib/api/serverApiError';
import type {Services} from '../../src/lib/services/services';
import type {Links} from '../../src/lib/services/system';
import {MockBrowser} from '../browser/MockBrowser';
import {browserSharing} from './browserSharing';
import {createLocalStorage} from './localStorage';
import type {Phone} from './Phone';

const SERVER_URL =
  process.env.EXPO_PUBLIC_PREVIEW_SERVER_URL ?? 'http://127.0.0.1:8000';

/** The real client, behind the phone's network setting. */
function createApi(phone: Phone): ServerApi {
  const api = createServerApi(SERVER_URL);

  async function sendRequest<Result>(
    request: () => Promise<Result>,
  ): Promise<Result> {
    const {network} = phone.settings;
    if (network !== 'online') {
      throw new ServerApiError('unreachable', `simulated network=${network}`);
    }
    return request();
  }

  return {
    ...api,
    fetchConfig: version => sendRequest(() => api.fetchConfig(version)),
    verifyReceipt: receipt => sendRequest(() => api.verifyReceipt(receipt)),
  };
}

function createLinks(phone: Phone): Links {
  return {
    openUrl: async url => {
      phone.openSystemScreen({kind: 'browser', url});
      return true;
    },
    openAppSettings: async () => phone.openSystemScreen({kind: 'settings'}),
    openOfficialApp: async ({androidPackages}) =>
      androidPackages.some(name => phone.appProtection.launchApp(name)),
  };
}

export function createPreviewServices(phone: Phone): Services {
  return {
    api: createApi(phone),
    appLifecycle: phone.appLifecycle,
    appProtection: phone.device.os === 'android' ? phone.appProtection : null,
    billing: phone.billing,
    Browser: props => <MockBrowser {...props} phone={phone} />,
    clock: phone.clock,
    device: phone.device,
    links: createLinks(phone),
    network: phone.network,
    reminders: phone.reminders,
    sharing: browserSharing,
    storage: createLocalStorage(phone),
    webContainers: phone.webContainers,
  };
}
