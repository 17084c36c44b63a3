/** The label of each setting and of each of its values. */
export const SETTING_OPTIONS = {
  os: {label: 'System', values: {android: 'Android', ios: 'iOS'}},
  language: {
    label: 'Language',
    values: {
      'en-US': 'English (US)',
      'en-GB': 'English (UK)',
      'ko-KR': 'Korean',
      'zh-Hans-CN': 'Chinese',
      'fr-FR': 'French',
    },
  },
  timeFormat: {
    label: 'Time format',
    values: {'12h': '12-hour', '24h': '24-hour'},
  },
  network: {
    label: 'Network',
    values: {online: 'Online', offline: 'Offline', serverDown: 'Server down'},
  },
  storage: {
    label: 'Storage',
    values: {
      working: 'Working',
      readFailure: 'Reads fail',
      writeFailure: 'Writes fail',
    },
  },
  notifications: {
    label: 'Notifications',
    values: {
      undetermined: 'Not asked yet',
      granted: 'Allowed',
      denied: 'Denied',
    },
  },
  notificationPrompt: {
    label: 'Prompt answer',
    values: {granted: 'Allow', denied: 'Deny'},
  },
  exactAlarms: {
    label: 'Exact alarms',
    values: {granted: 'Allowed', denied: 'Denied'},
  },
  accessibility: {
    label: 'Accessibility',
    values: {
      revoked: 'Not granted',
      granted: 'Granted',
      disconnected: 'Disconnected',
    },
  },
  webProfiles: {
    label: 'Profiles',
    values: {supported: 'Supported', unsupported: 'Unsupported'},
  },
  pageLoad: {
    label: 'Page loads',
    values: {
      normal: 'Normal',
      slow: 'Slow',
      error: 'Fail',
      redirectToFeed: 'Redirect to feed',
    },
  },
  store: {
    label: 'Store',
    values: {
      available: 'Available',
      slowPrice: 'Slow price',
      slowPurchase: 'Slow purchase',
      unavailable: 'Unavailable',
    },
  },
  purchaseOutcome: {
    label: 'Purchase',
    values: {
      purchased: 'Succeeds',
      pending: 'Pending',
      cancelled: 'Cancelled',
      failed: 'Fails',
    },
  },
};

export type SettingName = keyof typeof SETTING_OPTIONS;

export type PhoneSettings = {
  [Name in SettingName]: keyof (typeof SETTING_OPTIONS)[Name]['values'];
};

export const DEFAULT_PHONE_SETTINGS: PhoneSettings = {
  os: 'android',
  language: 'en-US',
  timeFormat: '24h',
  network: 'online',
  storage: 'working',
  notifications: 'undetermined',
  notificationPrompt: 'granted',
  exactAlarms: 'granted',
  accessibility: 'revoked',
  webProfiles: 'supported',
  pageLoad: 'normal',
  store: 'available',
  purchaseOutcome: 'purchased',
};

/** On a phone, changing one of these means leaving Errand for the system settings. */
export const SYSTEM_SETTING_NAMES: readonly SettingName[] = [
  'language',
  'timeFormat',
  'notifications',
  'exactAlarms',
  'accessibility',
];
