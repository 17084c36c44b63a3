export const launch = {
  unreadable: {
    title: 'Couldn’t open your data',
    message:
      'Nothing was deleted. Check that your phone has free space, then try again.',
  },
  newerVersion: {
    title: 'Update Errand to continue',
    message:
      'A newer version saved your data. It is safe, and opens again after the update.',
  },
  renderError: {
    title: 'Something went wrong',
    message: 'Errand ran into a problem. Your saved data is safe.',
  },
  restart: 'Restart',
  damaged: {
    title: 'Some data couldn’t be read',
    message:
      'Errand set the damaged part aside and loaded everything else. Please check: {{names}}.',
    confirm: 'OK',
  },
  unsaved: {
    title: 'Couldn’t save your changes',
    message:
      'They stay here while Errand is open. Free up some space on your phone, then try again.',
    later: 'Not now',
  },
  collections: {
    backoffCounts: 'today’s waiting times',
    checkIns: 'check-ins',
    customRules: 'custom block rules',
    drafts: 'drafts',
    entitlement: 'Pro status',
    guestContainers: 'guest browsing',
    pendingChanges: 'pending changes',
    pins: 'pinned creators',
    platforms: 'platforms and limits',
    profiles: 'profiles',
    protectedApps: 'protected apps',
    routines: 'routines',
    sessionCheckpoint: 'your last session',
    sessions: 'session history',
    settings: 'settings',
    usage: 'time used',
  },
};
