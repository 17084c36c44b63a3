export const profiles = {
  title: 'Profiles',
  guest: 'Guest',
  addTo: 'Add a profile for {{platform}}',
  optionsFor: 'Options for {{label}} on {{platform}}',
  signedOut: 'Signed out',
  noProfile: 'No profile yet. Add one to sign in.',
  noProfileNeeded: 'No profile yet. Search works without one.',
  privacy: {
    title: 'Errand never sees your password',
    message: 'You sign in on each platform’s own page.',
  },
  empty: {
    title: 'No profiles yet',
    message:
      'Add a platform first. Then sign in to as many as ten accounts on it.',
    action: 'Add a platform',
  },
  lastUsed: {
    never: 'Not used yet',
    now: 'Used just now',
    minutes_one: 'Used {{count}} minute ago',
    minutes_other: 'Used {{count}} minutes ago',
    hours_one: 'Used {{count}} hour ago',
    hours_other: 'Used {{count}} hours ago',
    yesterday: 'Used yesterday',
    days_one: 'Used {{count}} day ago',
    days_other: 'Used {{count}} days ago',
  },
  actions: {
    signIn: 'Sign in',
    rename: 'Rename',
    signOut: 'Sign out',
    delete: 'Delete',
  },
  label: {
    field: 'Profile name',
    first: 'Personal',
    numbered: 'Account {{number}}',
    renameTitle: 'Rename profile',
    required: 'Give this profile a name.',
    duplicate: 'Another profile here already has that name.',
  },
  confirm: {
    signOut: {
      title: 'Sign out of “{{label}}”?',
      message:
        'This clears its {{platform}} cookies and site data from this phone. You can sign in again any time.',
      done: 'Signed out of “{{label}}”',
    },
    delete: {
      title: 'Delete “{{label}}”?',
      message:
        'This signs it out and removes it from this phone. Your {{platform}} account itself isn’t affected.',
      done: 'Deleted “{{label}}”',
    },
    noIsolation:
      'This phone keeps all sign-ins together, so this signs you out of every platform in Errand.',
    failed: 'Couldn’t clear “{{label}}”, so nothing changed. Try again.',
  },
  limits: {
    noIsolation: {
      title: 'One profile per platform',
      message:
        'This phone can’t keep two accounts apart. Updating Android System WebView may fix that.',
    },
    maxCount: {
      title: 'No room for another profile',
      message:
        'A platform can have {{max}} profiles. Delete one to add another.',
    },
    manage: 'Manage profiles',
  },
  signIn: {
    title: 'Sign in',
    newProfile: 'New profile',
    heading: 'Sign in to {{platform}}',
    explanation:
      'Name this account so you can tell it from others. It stays signed in on this phone only.',
    done: '“{{label}}” is ready',
    confirm: {
      title: 'Finished signing in?',
      message: 'That link leaves the {{platform}} sign-in page.',
      yes: 'Yes, I’m signed in',
      no: 'Not yet',
    },
  },
};
