import {common} from './common';

export const routines = {
  title: 'Routines',
  create: 'New routine',
  edit: 'Edit routine',
  tooMany: 'You can have up to {{max}} routines. Delete one to add another.',
  activeNow: 'Active now',
  timeRange: '{{start}}–{{end}}',
  timeRangeNextDay: '{{start}}–{{end}} next day',
  moreTargets: '+{{total}}',
  noTargets: 'Pauses nothing',
  kind: 'Kind of routine',
  kinds: {
    focus: {
      label: 'Focus',
      description: 'Only Messages can open while it’s on.',
      templateName: 'Deep work',
      templateSummary: 'Weekdays\n{{timeRange}}',
    },
    sleep: {
      label: 'Sleep',
      description: 'Everything waits, Messages too.',
      templateName: 'Wind down',
      templateSummary: 'Every night\n{{timeRange}}',
    },
  },
  empty: {
    title: 'Keep some hours for yourself',
    message:
      'A routine pauses your platforms on a schedule. Start with one of these and adjust it later.',
    addTemplate: 'Add {{name}}: {{summary}}',
  },
  name: 'Name',
  from: 'From',
  until: 'Until',
  untilNextDay: 'Until, next day',
  weekdays: 'Starts on',
  targets: 'Pauses',
  protectedApps: 'Protected apps',
  appName: '{{name}} app',
  selectAll: 'Select all',
  clearAll: 'Clear all',
  save: 'Save routine',
  delete: {
    action: 'Delete routine',
    title: 'Delete {{name}}?',
    message: 'To keep it for later, switch it off instead.',
  },
  errors: {
    required: 'Give this routine a name.',
    tooLong: common.tooLong,
    sameTime: 'Choose an end time that differs from the start.',
    noWeekday: 'Choose at least one day.',
    noTarget: 'Choose at least one platform or app.',
  },
};
