export const settings = {
  title: 'Settings',
  profiles: 'Profiles',
  profileCount_one: '{{count}} on this phone',
  profileCount_other: '{{count}} on this phone',
  noProfiles: 'Sign in to your accounts',
  theme: 'Theme',
  blockRules: 'Custom block rules',
  backup: 'Backup',
  about: 'About',
  language: {
    title: 'Language',
    system: 'Same as phone',
    note: 'Each platform’s website keeps its own language setting.',
    names: {en: 'English', ko: '한국어', zh: '简体中文'},
  },
  deleteAll: {
    row: 'Delete all data',
    title: 'Delete all data?',
    message:
      'This signs you out of every profile and erases your limits, routines, drafts, reminders and history from this phone. It can’t be undone. A Pro subscription continues until you cancel it in the store.',
    confirm: 'Delete everything',
    failed: 'Nothing was deleted. Free up some space and try again.',
  },
};
