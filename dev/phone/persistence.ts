import {serializeCollections} from '../../src/lib/store/storageFormat';
import {APP_KEY_PREFIX} from './localStorage';
import {Phone} from './Phone';
import {DEFAULT_PHONE_SETTINGS, type PhoneSettings} from './phoneSettings';
import {type PhoneSetup, SETUP_KEY} from './phoneSetup';

const PHONE_KEY = 'preview.phone';
const PERSISTED_FAKES = [
  'appProtection',
  'billing',
  'clock',
  'reminders',
  'webContainers',
] as const;

interface PhoneSnapshot {
  settings: Partial<PhoneSettings>;
  states: Record<string, object>;
}

function createPhone(settings: Partial<PhoneSettings> = {}): Phone {
  return new Phone({...DEFAULT_PHONE_SETTINGS, ...settings});
}

function applySetup({
  nowMs,
  settings,
  data = {},
  storageItems,
}: PhoneSetup): Phone {
  localStorage.clear();
  const items = {...serializeCollections(data), ...storageItems};
  for (const [key, text] of Object.entries(items)) {
    localStorage.setItem(APP_KEY_PREFIX + key, text);
  }

  const phone = createPhone(settings);
  phone.clock.setNow(new Date(nowMs ?? Date.now()));
  for (const {signedIn, containerId, platformId, label} of data.profiles ??
    []) {
    if (signedIn) {
      phone.webContainers.setCookie(
        containerId,
        platformId,
        label.toLowerCase(),
      );
    }
  }
  return phone;
}

function restoreSnapshot({settings, states}: PhoneSnapshot): Phone {
  const phone = createPhone(settings);
  for (const name of PERSISTED_FAKES) {
    Object.assign(phone[name].state, states[name]);
  }
  return phone;
}

export function loadPhone(): Phone {
  const setupJson = sessionStorage.getItem(SETUP_KEY);
  if (setupJson !== null) {
    sessionStorage.removeItem(SETUP_KEY);
    return applySetup(JSON.parse(setupJson));
  }
  const snapshotJson = localStorage.getItem(PHONE_KEY);
  return snapshotJson === null
    ? createPhone()
    : restoreSnapshot(JSON.parse(snapshotJson));
}

export function savePhone(phone: Phone): void {
  const snapshot: PhoneSnapshot = {
    settings: phone.settings,
    states: Object.fromEntries(
      PERSISTED_FAKES.map(name => [name, phone[name].state]),
    ),
  };
  localStorage.setItem(PHONE_KEY, JSON.stringify(snapshot));
}

/** Applies `setup` after a reload, so that no write of the running app survives it. */
export function relaunchWithSetup(setup: PhoneSetup): void {
  sessionStorage.setItem(SETUP_KEY, JSON.stringify(setup));
  location.reload();
}
