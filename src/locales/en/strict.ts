export const strict = {
  title: 'Strict mode',
  subtitle: 'Loosening a rule takes 24 hours',
  confirm: {
    title: 'Turn on strict mode?',
    message:
      'Tightening a rule still works at once. Loosening one takes 24 hours: raising a limit, cutting back a routine or a custom rule, or removing a protected app.\n\nTurning strict mode off takes 24 hours too, and you can’t import a backup while it’s on.',
    action: 'Turn on',
  },
  deferred: 'Strict mode is on. Anything looser applies at {{time}}.',
  pendingCancelled: 'Saved. The change that was waiting is cancelled.',
  cancelChange: 'Cancel the change to {{name}}',
  pending: {
    removed: 'Removed at {{time}}',
    turnsOff: 'Turns off at {{time}}',
    limitRises: 'Rises to {{limit}} at {{time}}',
    patternChanges: 'Becomes {{pattern}} at {{time}}',
    routineChanges: 'Your edit applies in full at {{time}}',
  },
};
