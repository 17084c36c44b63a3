import {createSampleData} from '../../dev/sampleData';
import {
  buildProtectedApp,
  buildSession,
  buildUsageDay,
  NOW,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

test('two weeks of usage', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await page.getByRole('tab', {name: 'Stats'}).click();
  await captureScreen(page, 'stats');

  await page.getByRole('radio', {name: /^Saturday/}).click();
  await captureScreen(page, 'stats-selected-day');

  await page.getByRole('button', {name: 'Show week'}).click();
  await page.getByRole('group').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-by-purpose');
});

test('no usage', async ({page, preview}) => {
  await preview.openApp();
  await page.getByRole('tab', {name: 'Stats'}).click();
  await captureScreen(page, 'stats-empty');
});

test('the first week, with an app that has no platform', async ({
  page,
  preview,
}) => {
  await preview.openApp({
    data: {
      protectedApps: [
        buildProtectedApp({packageName: 'com.example.chess', label: 'Chess'}),
      ],
      sessions: [buildSession({secondsUsed: 40})],
      usage: [
        buildUsageDay({
          date: '2027-01-10',
          targetId: 'com.example.chess',
          secondsUsed: 600,
          interceptCount: 3,
        }),
        buildUsageDay({secondsUsed: 40, blockedCount: 1}),
      ],
    },
  });
  await page.getByRole('tab', {name: 'Stats'}).click();
  await captureScreen(page, 'stats-first-week');

  await page.getByRole('radio', {name: /^Friday/}).click();
  await captureScreen(page, 'stats-day-without-usage');
});

test('an unreadable session history on iOS', async ({page, preview}) => {
  await preview.openApp({
    settings: {os: 'ios'},
    data: {
      usage: [
        buildUsageDay({date: '2026-12-29', secondsUsed: 6000}),
        buildUsageDay({secondsUsed: 7500}),
      ],
    },
  });
  await preview.runControl('updateSettings', {storage: 'readFailure'});
  await page.getByRole('tab', {name: 'Stats'}).click();
  await page.getByRole('button', {name: /Retry/}).scrollIntoViewIfNeeded();
  await captureScreen(page, 'stats-history-failure');
});
