export const limits = {
  title: 'Limits & Routines',
  dailyLimits: 'Daily limits',
  sessionSummary: '{{duration}} sessions',
  addPlatform: 'Add a platform',
  addPlatformHint: 'Each one gets its own daily limit',
  sessionLength: 'Session length',
  sessionLengthHint:
    'How long a search or any other purpose runs. A timed browse asks each time.',
  save: 'Save limits',
};
