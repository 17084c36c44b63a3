export const protection = {
  title: 'App Protection',
  notNow: 'Not now',
  masterSwitch: 'Protect my apps',
  masterSwitchHint: 'Pause before they open',
  permission: 'Permission',
  granted: 'Granted',
  notGranted: 'Not granted',
  keepOff: 'Keep protection off',
  syncFailed: 'App Protection couldn’t be updated. Reopen Errand to try again.',
  summary: {
    off: 'Off',
    awaitingPermission: 'Needs permission',
    revoked: 'Stopped: permission is missing',
    disconnected: 'Stopped by Android',
    on_one: 'On for {{count}} app',
    on_other: 'On for {{count}} apps',
  },
  warning: {
    missingTitle: 'Protection is off',
    missingMessage: 'Android’s accessibility permission is missing.',
    stoppedTitle: 'App Protection has stopped',
    stoppedMessage: 'Your apps open without a pause right now.',
    disconnectedMessage:
      'In the accessibility settings, switch Errand off and on again.',
    fix: 'Fix it',
  },
  apps: {
    title: 'Protected apps',
    choose: 'Choose apps',
    emptyTitle: 'No apps chosen yet',
    emptyMessage: 'Errand only steps in for the ones you pick',
    sharedLimit: 'Shares the {{name}} limit',
    ownLimit: '{{duration}} a day',
  },
  privacy: {
    title: 'What Errand can see',
    appName: 'The name of the app that just opened',
    screen: 'Never your screen or what you type',
    notifications: 'Never your notifications',
  },
  disclosure: {
    title: 'Errand needs the accessibility service',
    purpose:
      'Errand uses it only to notice when an app you chose opens, even while Errand is closed, and to show you a pause first.',
    data: 'The app’s name is compared with your list on this phone. It is never sent or shared, and the names of other apps are never stored.',
    steps:
      'Next, find Errand in Android’s accessibility settings and switch it on. You can turn it off at any time.',
    accept: 'Agree and continue',
    decline: 'No thanks',
  },
  help: {
    title: 'Not working?',
    hint: 'Some phones need one more setting',
    openAppInfo: 'Open app info',
    restricted: {
      title: 'Android says “Restricted setting”',
      message:
        'Open Errand’s app info, tap the three-dot menu and choose “Allow restricted settings”. Then try again.',
    },
    background: {
      title: 'An app opens without a pause',
      message:
        'Xiaomi and some other phones stop Errand from appearing. In Errand’s app info, allow pop-up windows in the background and remove battery restrictions.',
    },
    advanced: {
      title: 'The permission turns itself off',
      message:
        'Force-stopping Errand or using Android’s Advanced Protection can remove it. Your limits inside Errand keep working.',
    },
  },
  picker: {
    search: 'Search apps',
    loading: 'Loading your apps',
    notInstalled: 'No longer on this phone',
    noMatches: 'No app has that name.',
    failedTitle: 'Couldn’t list your apps',
    failedMessage: 'Your protected apps haven’t changed. Try again.',
    save: 'Save ({{count}} chosen)',
  },
  limit: {
    message:
      'Each time you continue to {{name}}, up to 5 minutes count toward this limit.',
    save: 'Save limit',
  },
  intercept: {
    title: 'What are you opening {{name}} for?',
    routineTitle: '{{name}} is paused',
    limitTitle: 'That’s all for today',
    summary_ordinal_one: '{{count}}st time today · {{duration}} left',
    summary_ordinal_two: '{{count}}nd time today · {{duration}} left',
    summary_ordinal_few: '{{count}}rd time today · {{duration}} left',
    summary_ordinal_other: '{{count}}th time today · {{duration}} left',
    openWithPurpose: 'Open with a purpose',
  },
  grace: {
    continue: 'Continue for {{duration}}',
    continueDelayed: 'Continue for {{duration}} (in {{seconds}} s)',
    secondsShort: '{{seconds}} s',
    routineActive: '{{routine}} is on. {{name}} can open again at {{time}}.',
    limitReached:
      'You’ve reached your daily limit. {{name}} can open again at {{time}}.',
    alwaysPaused: 'Your routines pause {{name}} all week.',
    launchFailed:
      '{{name}} didn’t open. Check that it’s still on this phone. No time was used.',
  },
  draft: {
    title: 'Your text is copied',
    message:
      '{{name}} is protected, so opening it counts as Continue and uses time from today’s limit.',
  },
};
