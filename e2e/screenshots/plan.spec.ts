import {createSampleData} from '../../dev/sampleData';
import {buildCheckIn, buildDraft, NOW} from '../../test/builders';
import {createRange} from '../../src/lib/arrays';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

test('nothing planned', async ({page, preview}) => {
  await preview.openApp({settings: {notificationPrompt: 'denied'}});
  await page.getByRole('button', {name: /^No check-in planned/}).click();
  await captureScreen(page, 'plan-quick-check-in');

  await page.getByRole('button', {name: 'Pick another time'}).click();
  await captureScreen(page, 'plan-check-in-new');

  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('tab', {name: 'Plan'}).click();
  await captureScreen(page, 'plan-empty');

  await page.getByRole('button', {name: 'Plan your next check-in'}).click();
  await page.getByRole('button', {name: 'Save check-in'}).click();
  await captureScreen(page, 'plan-permission-denied');
});

test('check-ins', async ({page, preview}) => {
  await preview.openApp({
    data: createSampleData(NOW),
    settings: {notifications: 'granted', language: 'en-GB'},
  });
  await page.getByRole('tab', {name: 'Plan'}).click();
  await captureScreen(page, 'plan-check-ins');

  await page.getByRole('button', {name: /^18:30/}).click();
  await captureScreen(page, 'plan-check-in-editor');

  await page.getByRole('button', {name: 'Unlink draft'}).click();
  await page.getByRole('button', {name: /^Link a draft/}).click();
  await captureScreen(page, 'plan-check-in-draft-picker');

  await page.getByRole('button', {name: /^Market day/}).click();
  await page.getByRole('radio', {name: 'Once'}).click();
  await page.getByRole('button', {name: /^Date:/}).click();
  await captureScreen(page, 'plan-check-in-date');

  await page.getByRole('radio', {name: /^Friday,? 8 January/}).click();
  await page.getByRole('button', {name: 'Save check-in'}).click();
  await captureScreen(page, 'plan-check-in-error');

  await page.getByRole('button', {name: 'Delete check-in'}).click();
  await page.getByRole('radio', {name: /^Thursday,? 14 January/}).click();
  await captureScreen(page, 'plan-empty-day');
});

test('overdue and done check-ins', async ({page, preview}) => {
  const checkIns = [
    buildCheckIn({
      id: 'missed',
      at: new Date(2027, 0, 10, 22, 30).toISOString(),
      note: 'Reply to everyone who asked about the spring classes and the market',
    }),
    buildCheckIn({
      id: 'done',
      at: new Date(2027, 0, 11, 8).toISOString(),
      done: true,
    }),
  ];
  await preview.openApp({
    data: {checkIns},
    settings: {
      notifications: 'granted',
      exactAlarms: 'denied',
      timeFormat: '12h',
    },
  });
  await captureScreen(page, 'plan-home-overdue');

  await page.getByRole('tab', {name: 'Plan'}).click();
  await captureScreen(page, 'plan-inexact-alarms');

  await page
    .getByRole('button', {name: /^Clear finished/})
    .scrollIntoViewIfNeeded();
  await captureScreen(page, 'plan-overdue');

  await page.getByRole('button', {name: /^10:30/}).click();
  await captureScreen(page, 'plan-check-in-overdue');
});

test('drafts', async ({page, preview}) => {
  const {drafts, platforms} = createSampleData(NOW);
  await preview.openApp({data: {drafts, platforms}});
  await page.getByRole('tab', {name: 'Plan'}).click();
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await captureScreen(page, 'plan-drafts');

  await page.getByRole('button', {name: /Market day/}).click();
  await captureScreen(page, 'plan-draft-editor');

  await page
    .getByLabel('Caption')
    .fill('New glazes are out of the kiln. '.repeat(70));
  await captureScreen(page, 'plan-draft-too-long');

  await page.getByRole('button', {name: 'Delete draft'}).click();
  await captureScreen(page, 'plan-draft-undo');
});

test('the first draft', async ({page, preview}) => {
  await preview.openApp();
  await page.getByRole('tab', {name: 'Plan'}).click();
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await captureScreen(page, 'plan-drafts-empty');

  await page.getByRole('button', {name: 'Write a draft'}).click();
  await captureScreen(page, 'plan-draft-new');

  await page.getByLabel('Caption').fill('Market day!');
  await page.getByRole('button', {name: 'Open official app'}).click();
  await captureScreen(page, 'plan-draft-choose-app');
});

test('200 check-ins and 200 drafts', async ({page, preview}) => {
  const ids = createRange(1, 200).map(String);
  await preview.openApp({
    data: {
      checkIns: ids.map(id => buildCheckIn({id})),
      drafts: ids.map(id => buildDraft({id})),
    },
  });
  await page.getByRole('tab', {name: 'Plan'}).click();
  await page.getByRole('button', {name: 'New check-in'}).click();
  await captureScreen(page, 'plan-check-in-limit');

  await page.getByRole('button', {name: 'Close'}).click();
  await page.getByRole('radio', {name: 'Drafts'}).click();
  await page.getByRole('button', {name: 'New draft'}).click();
  await page.getByLabel('Caption').fill('One more');
  await captureScreen(page, 'plan-draft-limit');
});
