export const session = {
  end: 'End',
  endSession: 'End session',
  previousPage: 'Previous page',
  timeLeft: '{{time}} left',
  loading: 'Opening {{platform}}…',
  continueSignedOut: 'Continue signed out',
  stayHere: 'Stay here',
  offlineWithTimer: 'Check Wi-Fi or mobile data. Your timer is still running.',
  stillOffline: 'Still offline. The page returns as soon as you’re connected.',
  extendByMinutes_one: 'Extend by {{count}} minute',
  extendByMinutes_other: 'Extend by {{count}} minutes',
  extendBySeconds_one: 'Extend by {{count}} second',
  extendBySeconds_other: 'Extend by {{count}} seconds',
  extendByMinutesAndSeconds: 'Extend by {{minutes}} min {{seconds}} s',
  quotedQuery: '“{{query}}”',
  reminders: {
    query: 'You came to search for\n<query/>',
    search: 'You came to look something up.',
    timedBrowse: 'You came for a short look around.',
    following: 'You came for the accounts you chose.',
    messages: 'You came for your messages.',
    notifications: 'You came for your notifications.',
    post: 'You came to post something.',
    profile: 'You came for your own page.',
  },
  notices: {
    shortVideo: {
      title: 'Blocked: short videos',
      message: 'Errand keeps short videos closed.',
    },
    feed: {
      title: 'Blocked: endless feed',
      message: 'Errand keeps endless feeds closed.',
    },
    customRule: {
      title: 'Blocked by your rule',
      message: 'One of your block rules covers that page.',
    },
    messagesOnly: {
      title: 'Only Messages right now',
      message:
        'You can read and reply. The rest of {{platform}} opens again later.',
    },
    offline: {
      title: 'No connection',
      message: 'Check Wi-Fi or mobile data, then try again.',
    },
    unavailable: {
      title: 'This page isn’t available right now',
      message:
        '{{platform}} sent you somewhere else instead. Try again in a moment.',
    },
    signInRefused: {
      title: 'Sign-in was refused',
      message:
        'Google and some others don’t allow signing in inside apps. Go back to try another way, or use {{platform}} signed out.',
    },
    loadError: {
      title: 'Couldn’t load this page',
      message:
        '{{platform}} didn’t answer. Check your connection and try again.',
    },
    rendererCrash: {
      title: 'This page stopped working',
      message: 'Your phone may be low on memory. Retry to load it again.',
    },
  },
  externalLink: {
    title: 'Open in your browser?',
    message: 'This link goes to {{host}}. Errand can’t block feeds there.',
    confirm: 'Open in browser',
    failed: 'No app on this phone can open that link.',
  },
  platformLink: {
    title: 'Switch to {{platform}}?',
    message:
      'This page closes, and the link opens under your {{platform}} limits.',
    confirm: 'Go to {{platform}}',
  },
  stop: {
    title: 'Time’s up',
    planned_one: 'That was the {{count}} minute you planned.',
    planned_other: 'That was the {{count}} minutes you planned.',
    finished: 'That was all the time for this session.',
    dailyLimit: 'That’s your {{platform}} time for today.',
    routineTitle: '{{name}} has started',
    routine: 'This routine pauses {{platform}}.',
    routineUntil: '{{platform}} opens again at {{time}}.',
    minutesUsed: 'min used',
    blocked: 'blocked',
    minutesLeft: 'min left today',
  },
};
