import {createSampleData} from '../../dev/sampleData';
import {
  buildEntitlement,
  buildProfile,
  buildRoutine,
  buildUsageDay,
  NOW,
  TODAY,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {test} from '../support/preview';

test('search', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await page.getByRole('button', {name: /^YouTube/}).click();
  await page.getByRole('button', {name: /^Search for up to/}).click();
  await captureScreen(page, 'picker-empty-query');
  const field = page.getByLabel('Search or paste a link');
  await field.fill('youtube.com/shorts/aB1cD2eF3gH');
  await page.getByRole('button', {name: 'Open link'}).click();
  await captureScreen(page, 'picker-blocked-link');
  await field.fill('linear algebra lecture 4');
  await captureScreen(page, 'picker-search');
  await page.getByRole('button', {name: /^Profile:/}).click();
  await captureScreen(page, 'picker-profiles');
});

test('timed browse and following', async ({page, preview}) => {
  await preview.openApp({data: createSampleData(NOW)});
  await page.getByRole('button', {name: /^Reddit/}).click();
  await page.getByRole('radio', {name: /^Timed browse/}).click();
  await captureScreen(page, 'picker-timed-browse');
  await page.getByRole('radio', {name: /^Following/}).click();
  await captureScreen(page, 'picker-following');
  for (const name of ['r/pottery', '@kiln_notes']) {
    await page.getByLabel('Account name or profile link').fill(name);
    await page.getByRole('button', {name: 'Pin this account'}).click();
  }
  await captureScreen(page, 'picker-pins');
});

test('limit reached', async ({page, preview}) => {
  await preview.openApp({
    data: {
      usage: [buildUsageDay({secondsUsed: 1800})],
      backoffCounts: {date: TODAY, overLimitSession: 2, gracePeriod: 0},
    },
  });
  await page.getByRole('button', {name: /^YouTube/}).click();
  await captureScreen(page, 'picker-limit-reached');
  await page.getByLabel('Search or paste a link').fill('glaze recipes');
  await page.getByRole('button', {name: 'Search for up to 2 min'}).click();
  await page.getByRole('button', {name: /^Open in \d s/}).waitFor();
  await captureScreen(page, 'picker-backoff');
});

const INSTAGRAM_STATES = {
  'focus-routine': {
    routines: [buildRoutine()],
    entitlement: buildEntitlement(),
    profiles: [buildProfile()],
  },
  'focus-routine-free': {routines: [buildRoutine()]},
  'sleep-routine': {routines: [buildRoutine({name: 'Lie-in', kind: 'sleep'})]},
};

for (const [name, data] of Object.entries(INSTAGRAM_STATES)) {
  test(name, async ({page, preview}) => {
    await preview.openApp({data});
    await page.getByRole('button', {name: /^Instagram/}).click();
    await captureScreen(page, `picker-${name}`);
  });
}

test('profile needed', async ({page, preview}) => {
  await preview.openApp({data: {entitlement: buildEntitlement()}});
  await page.getByRole('button', {name: /^Instagram/}).click();
  await page.getByRole('radio', {name: /^Messages/}).click();
  await captureScreen(page, 'picker-profile-needed');
});
