export const backup = {
  title: 'Backup',
  contents: 'What goes in the file',
  privacy: {
    title: 'Sign-ins stay on this phone',
    message:
      'The file has no profiles, cookies or Pro status. Anyone who has it can read your drafts.',
  },
  export: 'Export backup',
  import: 'Import a backup',
  exported: 'Backup exported.',
  imported: 'Backup imported.',
  strictMode: {
    title: 'Import is off in strict mode',
    message: 'A backup could loosen your limits. You can still export one.',
  },
  sections: {
    platforms: 'Platforms and limits',
    protectedApps: 'Protected apps',
    routines: 'Routines',
    customRules: 'Custom block rules',
    pins: 'Pinned creators',
    drafts: 'Drafts',
    checkIns: 'Check-ins',
    usage: 'Days of usage',
  },
  review: {
    title: 'Import this backup?',
    exportedAt: 'Exported on {{date}}',
    effects: {
      title: 'Nothing is deleted',
      message:
        'Limits, routines and rules that are in both are replaced by the backup’s. Your check-ins and newer drafts stay, and usage never goes down.',
    },
    skipped_one: '{{count}} rule or pin isn’t valid and is left out',
    skipped_other: '{{count}} rules or pins aren’t valid and are left out',
    confirm: 'Import',
  },
  errors: {
    importTitle: 'Nothing was imported',
    exportTitle: 'Couldn’t export your backup',
    dismiss: 'OK',
    exportFailed: 'Free up some space on your phone, then try again.',
    unsaved:
      'The backup couldn’t be saved. Free up some space on your phone, then try again.',
    unreadable:
      'That file couldn’t be opened. Save it to this phone, then choose it again.',
    tooLarge:
      'That file is larger than {{maxMegabytes}} MB, so it isn’t an Errand backup.',
    empty: 'That file is empty. Export the backup again.',
    notBackup:
      'That file isn’t an Errand backup. Choose the .json file that Errand exported, in its original UTF-8 encoding.',
    newerVersion:
      'A newer version of Errand made that backup. Update Errand, then import it again.',
    malformed: 'That backup is cut off or damaged. Export it again.',
    missingSection:
      'That backup is damaged: “{{section}}” is missing. Export it again.',
    invalidRecord:
      'That backup is damaged: entry {{recordNumber}} under “{{section}}” isn’t valid ({{path}}). Export it again.',
    duplicateRecord:
      'That backup is damaged: entry {{recordNumber}} under “{{section}}” appears twice. Export it again.',
    tooManyInFile:
      'That backup is {{excessCount}} over the limit of {{maxCount}} for “{{section}}”. Export it again.',
    tooManyAfterMerge:
      'With this backup, “{{section}}” would be over its limit of {{maxCount}}. Delete {{excessCount}} on this phone, then import again.',
  },
};
