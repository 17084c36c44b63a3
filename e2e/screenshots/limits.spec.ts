import {createSampleData} from '../../dev/sampleData';
import {PLATFORM_IDS} from '../../src/types/identifiers';
import {
  buildPlatform,
  buildProtectedApp,
  buildRoutine,
  buildSettings,
  NOW,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

test('limits and the limit editor', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await page.getByRole('tab', {name: 'Limits'}).click();
  await captureScreen(page, 'limits');

  await page.getByRole('button', {name: /^YouTube.*sessions/}).click();
  await captureScreen(page, 'limits-editor');
});

test('no routines and no platforms', async ({page, preview}) => {
  await preview.openApp({data: {platforms: []}});
  await page.getByRole('tab', {name: 'Limits'}).click();
  await captureScreen(page, 'limits-empty');

  await page.getByRole('button', {name: 'New routine'}).click();
  await captureScreen(page, 'routine-no-platforms');
});

test('a new routine and each validation error', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await page.getByRole('tab', {name: 'Limits'}).click();
  await page.getByRole('button', {name: 'New routine'}).click();
  await page.getByRole('radio', {name: 'Sleep'}).click();
  await page.getByRole('button', {name: 'Save routine'}).click();
  await captureScreen(page, 'routine-no-target');

  for (const weekday of await page
    .getByRole('checkbox', {name: /day$/})
    .all()) {
    await weekday.click();
  }
  await captureScreen(page, 'routine-no-weekday');

  await page.getByRole('button', {name: /^Until/}).click();
  await page.getByLabel('Hour', {exact: true}).selectOption('22');
  await captureScreen(page, 'routine-time-picker');

  await page.getByRole('button', {name: 'Done'}).click();
  await page.getByLabel('Name').fill('');
  await page.getByRole('button', {name: 'Save routine'}).click();
  await captureScreen(page, 'routine-no-name-same-time');
});

test('many targets, a long name and a 12-hour clock', async ({
  page,
  preview,
}) => {
  await preview.openApp({
    settings: {timeFormat: '12h'},
    data: {
      platforms: PLATFORM_IDS.map((id, order) =>
        buildPlatform({id, order, dailyLimitMin: 135}),
      ),
      protectedApps: [
        buildProtectedApp(),
        buildProtectedApp({packageName: 'com.example.chess', label: 'Chess'}),
      ],
      routines: [
        buildRoutine({
          name: 'Mornings in the studio with the new kiln',
          platformIds: [...PLATFORM_IDS],
        }),
        buildRoutine({
          id: 'night',
          name: 'Night',
          kind: 'sleep',
          startTime: '22:00',
          endTime: '10:00',
          protectedAppIds: ['com.instagram.android', 'com.example.chess'],
        }),
        buildRoutine({
          id: 'unused',
          name: 'Commute',
          enabled: false,
          platformIds: [],
          protectedAppIds: ['com.example.news'],
        }),
      ],
    },
  });
  await page.getByRole('tab', {name: 'Limits'}).click();
  await captureScreen(page, 'limits-many');

  await page.getByRole('button', {name: /^Night/}).click();
  await page
    .getByLabel('Name')
    .fill('Nights when the kiln is firing until sunrise');
  await captureScreen(page, 'routine-name-too-long');

  await page
    .getByRole('checkbox', {name: 'Chess app'})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'routine-protected-apps');

  await page.getByRole('button', {name: 'Delete routine'}).click();
  await captureScreen(page, 'routine-delete');
});

test('pending changes in strict mode', async ({page, preview}) => {
  await preview.openApp({
    data: {
      settings: buildSettings({strictMode: true}),
      routines: [buildRoutine()],
    },
  });
  await page.getByRole('tab', {name: 'Limits'}).click();
  await page.getByRole('switch', {name: 'Deep work'}).click();
  await page.getByRole('button', {name: /^YouTube.*sessions/}).click();
  await page.getByRole('radio', {name: '60 min'}).click();
  await page.getByRole('button', {name: 'Save limits'}).click();
  await captureScreen(page, 'limits-pending');

  await page.getByRole('button', {name: /^YouTube.*sessions/}).click();
  await captureScreen(page, 'limits-editor-pending');
});

test('turning strict mode on and off', async ({page, preview}) => {
  await preview.openApp();
  await page.getByRole('tab', {name: 'Settings'}).click();
  await page.getByRole('switch', {name: 'Strict mode'}).click();
  await captureScreen(page, 'strict-confirm');

  await page.getByRole('button', {name: 'Turn on'}).click();
  await page.getByRole('switch', {name: 'Strict mode'}).click();
  await captureScreen(page, 'strict-turning-off');
});
