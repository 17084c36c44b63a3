import {screen} from '@testing-library/react-native';
import {buildBackupText, FULL_BACKUP_DATA} from '../../../test/backupData';
import {
  buildCheckIn,
  buildCustomRule,
  buildDraft,
  buildEntitlement,
  buildProfile,
  buildProtectedApp,
  buildRoutine,
  buildSettings,
  buildUsageDay,
} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {pressButton} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';
import {createRange} from '../../lib/arrays';
import {SECTION_NAMES} from '../../lib/backup/backupFormat';

function renderBackup(data, os) {
  return renderSettingsRow(/^Backup/, createFakeServices(data, os));
}

async function pickFile({sharing}, text, sizeBytes) {
  sharing.setPickedFile(text, sizeBytes);
  await pressButton('Import a backup');
}

async function importFile(services, text) {
  await pickFile(services, text);
  await pressButton('Import');
}

test('a round trip to another phone restores equal data', async () => {
  const source = await renderBackup(FULL_BACKUP_DATA, 'android');
  await pressButton('Export backup');
  screen.unmount();
  const target = await renderBackup({}, 'android');

  await importFile(target, source.sharing.sharedFiles[0].content);

  const restoredEntries = SECTION_NAMES.map(name => [
    name,
    readCollection(target, name),
  ]);
  expect(Object.fromEntries(restoredEntries)).toEqual(FULL_BACKUP_DATA);
});

describe('export', () => {
  test('names the file after the day', async () => {
    const {sharing} = await renderBackup();

    await pressButton('Export backup');

    expect(sharing.sharedFiles).toMatchObject([
      {fileName: 'errand-backup-2027-01-11.json'},
    ]);
  });

  test('contains no profile and no entitlement', async () => {
    const {sharing} = await renderBackup({
      profiles: [buildProfile()],
      entitlement: buildEntitlement(),
    });

    await pressButton('Export backup');

    expect(sharing.sharedFiles[0].content).not.toMatch(
      /Personal|container-1|errand_pro_monthly/,
    );
  });

  test('reports a file that cannot be written', async () => {
    const {sharing} = await renderBackup();
    sharing.shareJsonFile = () => Promise.reject(new Error('ENOSPC'));

    await pressButton('Export backup');

    expect(screen.getByText('Couldn’t export your backup')).toBeOnTheScreen();
  });
});

describe('import', () => {
  test('shows what the file contains', async () => {
    const services = await renderBackup();

    await pickFile(services, buildBackupText(FULL_BACKUP_DATA));

    expect(screen.getByLabelText('Pinned creators: 2')).toBeOnTheScreen();
  });

  test('names a rule that is left out', async () => {
    const services = await renderBackup();

    await pickFile(
      services,
      buildBackupText({customRules: [buildCustomRule({pattern: '/results'})]}),
    );

    expect(screen.getByText('/results')).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    const services = await renderBackup();
    await pickFile(services, buildBackupText(FULL_BACKUP_DATA));

    await pressButton('Cancel');

    expect(services.storage.writes).toEqual([]);
  });

  test('confirms on Home', async () => {
    const services = await renderBackup();

    await importFile(services, buildBackupText());

    expect(screen.getByText('Backup imported.')).toBeOnTheScreen();
  });

  test('schedules the reminders of imported check-ins', async () => {
    const services = await renderBackup();
    services.reminders.setPermissionStatus('granted');

    await importFile(services, buildBackupText({checkIns: [buildCheckIn()]}));

    expect(services.reminders.state.scheduled).toMatchObject([
      {dueAtMs: new Date(2027, 0, 11, 18, 30).getTime()},
    ]);
  });

  test('does not lower today’s usage', async () => {
    const services = await renderBackup({
      usage: [buildUsageDay({secondsUsed: 1800})],
    });

    await importFile(
      services,
      buildBackupText({usage: [buildUsageDay({secondsUsed: 0})]}),
    );

    expect(readCollection(services, 'usage')).toMatchObject([
      {secondsUsed: 1800},
    ]);
  });

  test.each([
    [
      'an imported routine',
      {protectedApps: [buildProtectedApp()]},
      {routines: [buildRoutine()]},
    ],
    [
      'an imported app',
      {routines: [buildRoutine()]},
      {protectedApps: [buildProtectedApp()]},
    ],
  ])(
    'pauses the app of a paused platform, for %s',
    async (_, local, imported) => {
      const services = await renderBackup(local, 'android');

      await importFile(services, buildBackupText(imported));

      expect(readCollection(services, 'routines')).toMatchObject([
        {protectedAppIds: ['com.instagram.android']},
      ]);
    },
  );

  test('omits protected apps on iOS', async () => {
    const services = await renderBackup({}, 'ios');

    await importFile(services, buildBackupText(FULL_BACKUP_DATA));

    expect(readCollection(services, 'protectedApps')).toEqual([]);
  });

  test('is unavailable in strict mode', async () => {
    await renderBackup({settings: buildSettings({strictMode: true})});

    expect(
      screen.getByRole('button', {name: 'Import a backup'}),
    ).toBeDisabled();
  });

  test.each([
    [/cut off or damaged/, buildBackupText().slice(0, -5), undefined],
    [
      /entry 1 under “Drafts” isn’t valid/,
      buildBackupText({drafts: [buildDraft({text: ''})]}),
      undefined,
    ],
    [
      /A newer version of Errand/,
      '{"format": "errand-backup", "version": 2}',
      undefined,
    ],
    [/larger than 5 MB/, buildBackupText(), 5_000_001],
  ])(
    'refuses a file with the message %s',
    async (expectedMessage, text, sizeBytes) => {
      const services = await renderBackup();

      await pickFile(services, text, sizeBytes);

      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    },
  );

  test('says how many drafts to delete when the result would not fit', async () => {
    const drafts = createRange(1, 200).map(index =>
      buildDraft({id: `local-${index}`}),
    );
    const services = await renderBackup({drafts});

    await importFile(services, buildBackupText({drafts: [buildDraft()]}));

    expect(
      screen.getByText(/“Drafts” would be over its limit of 200. Delete 1 on/),
    ).toBeOnTheScreen();
  });

  test('reports that nothing was imported when the storage is full', async () => {
    const services = await renderBackup();
    services.storage.failWrites();

    await importFile(services, buildBackupText(FULL_BACKUP_DATA));

    expect(screen.getByText('Nothing was imported')).toBeOnTheScreen();
  });
});
