import {createSampleData} from '../../dev/sampleData';
import {buildBackupText, FULL_BACKUP_DATA} from '../../test/backupData';
import {
  buildCustomRule,
  buildDraft,
  buildSettings,
  NOW,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {openSettingsRow} from '../support/openSettingsRow';
import {test} from '../support/preview';

async function pickFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', {name: 'Import a backup'}).click();
  const file = {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  };
  await (await fileChooser).setFiles(file);
}

test('backup', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await openSettingsRow(page, /^Backup/);
  await captureScreen(page, 'backup');

  await pickFile(page, buildBackupText(FULL_BACKUP_DATA).slice(0, 200));
  await captureScreen(page, 'backup-damaged');
  await page.getByRole('button', {name: 'OK', exact: true}).click();

  await pickFile(
    page,
    buildBackupText({
      drafts: [buildDraft()],
      customRules: [buildCustomRule({pattern: '/results'})],
    }),
  );
  await captureScreen(page, 'backup-import-skipped');
  await page.getByRole('button', {name: 'Cancel'}).click();

  await pickFile(page, buildBackupText(FULL_BACKUP_DATA));
  await captureScreen(page, 'backup-import');

  await page.getByRole('button', {name: 'Import', exact: true}).click();
  await captureScreen(page, 'backup-imported');
});

test('backup in strict mode', async ({page, preview}) => {
  await preview.openApp({
    data: {settings: buildSettings({strictMode: true})},
    settings: {os: 'ios'},
  });
  await openSettingsRow(page, /^Backup/);
  await captureScreen(page, 'backup-strict-mode');
});
