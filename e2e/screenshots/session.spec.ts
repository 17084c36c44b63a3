import {
  buildCustomRule,
  buildEntitlement,
  buildProfile,
  buildRoutine,
  buildUsageDay,
} from '../../test/builders';
import {captureScreen} from '../support/captureScreen';
import {expect, test} from '../support/preview';
import {
  expectHeading,
  pressButton,
  startMessages,
  startSearch,
} from '../support/sessionActions';

test('a session from start to end', async ({page, preview}) => {
  const {site} = preview;
  await preview.openApp({data: {usage: [buildUsageDay({secondsUsed: 900})]}});
  await startSearch(page);
  await preview.runControl('advanceTime', 130_000);
  await expect(page.getByRole('timer')).toHaveText(/^7:/);
  await captureScreen(page, 'session');

  await site
    .getByRole('link', {name: /The full lecture/})
    .first()
    .click();
  await site.getByRole('link', {name: 'Lecture notes'}).click();
  await captureScreen(page, 'session-external-link');
  await pressButton(page, 'Stay here');
  await site.getByRole('link', {name: 'Follow on Instagram'}).click();
  await captureScreen(page, 'session-platform-link');
  await pressButton(page, 'Stay here');

  await site.getByRole('link', {name: 'Watch the Short'}).click();
  await captureScreen(page, 'session-blocked');
  await pressButton(page, 'Back');

  await preview.runControl('advanceTime', 600_000);
  await expectHeading(page, 'Time’s up');
  await captureScreen(page, 'session-timer-ended');

  await pressButton(page, /^Extend/);
  await preview.runControl('advanceTime', 245_000);
  await expect(page.getByRole('timer')).toHaveText(/^0:/);
  await captureScreen(page, 'session-last-minute');

  await preview.runControl('advanceTime', 60_000);
  await expectHeading(page, 'Time’s up');
  await captureScreen(page, 'session-end-only');
});

test('session failures', async ({page, preview}) => {
  await preview.openApp({settings: {pageLoad: 'error'}});
  await startSearch(page);
  await expectHeading(page, 'Couldn’t load this page');
  await captureScreen(page, 'session-load-error');

  await preview.runControl('updateSettings', {pageLoad: 'redirectToFeed'});
  await pressButton(page, 'Retry');
  await expectHeading(page, 'This page isn’t available right now');
  await captureScreen(page, 'session-unavailable');

  await preview.runControl('updateSettings', {pageLoad: 'slow'});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'session-loading');

  await preview.runControl('crashRenderer');
  await captureScreen(page, 'session-renderer-crash');

  await preview.runControl('updateSettings', {network: 'offline'});
  await captureScreen(page, 'session-offline');
});

test('a session under rules and routines', async ({page, preview}) => {
  const {site} = preview;
  await preview.openApp({
    data: {
      entitlement: buildEntitlement(),
      profiles: [buildProfile()],
      customRules: [
        buildCustomRule({platformId: 'instagram', pattern: '/direct/t'}),
      ],
      routines: [
        buildRoutine({startTime: '10:04'}),
        buildRoutine({
          id: 'routine-2',
          name: 'Wind down',
          kind: 'sleep',
          startTime: '10:08',
        }),
      ],
    },
  });
  await startMessages(page);
  await site.getByRole('link', {name: 'Home'}).click();
  await captureScreen(page, 'session-blocked-feed');
  await pressButton(page, 'Back');

  await site.locator('a[href="/direct/t/7101/"]').click();
  await captureScreen(page, 'session-blocked-custom-rule');
  await pressButton(page, 'Back');

  await site.getByRole('link', {name: 'Activity'}).click();
  await preview.runControl('advanceTime', 240_000);
  await expectHeading(page, 'Only Messages right now');
  await captureScreen(page, 'session-messages-only');

  await preview.runControl('advanceTime', 240_000);
  await expectHeading(page, 'Wind down has started');
  await captureScreen(page, 'session-ended-by-routine');
});
