import {screen} from '@testing-library/react-native';
import {
  buildEntitlement,
  buildProfile,
  buildUsageDay,
  TODAY,
} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openPicker, submitSearch} from '../../../test/picker';
import {
  advanceTime,
  pressButton,
  pressControl,
  relaunchApp,
  runAction,
} from '../../../test/renderApp';

function openPickerOverLimit(earlierSessionCount) {
  return openPicker('Instagram', {
    usage: [buildUsageDay({targetId: 'instagram', secondsUsed: 1800})],
    backoffCounts: {
      date: TODAY,
      overLimitSession: earlierSessionCount,
      gracePeriod: 0,
    },
    entitlement: buildEntitlement(),
    profiles: [buildProfile()],
  });
}

test('starts the first over-limit session at once', async () => {
  const {browser} = await openPickerOverLimit(0);

  await submitSearch('pottery');

  expect(browser.isMounted).toBe(true);
});

test('delays the second by 5 seconds, also after a restart', async () => {
  const services = await openPickerOverLimit(0);
  await submitSearch('pottery');
  await relaunchApp(services);

  await pressButton(/^Instagram/);
  await submitSearch('pottery');

  expect(screen.getByRole('button', {name: 'Open in 5 s'})).toBeDisabled();
});

test('opens the session after the countdown', async () => {
  const {browser} = await openPickerOverLimit(2);
  await submitSearch('pottery');

  await advanceTime(15_000);
  await pressButton('Open for 2 min');

  expect(browser.isMounted).toBe(true);
});

test('pauses the countdown in the background', async () => {
  const {appLifecycle} = await openPickerOverLimit(2);
  await submitSearch('pottery');

  await runAction(() => appLifecycle.setForeground(false));
  await advanceTime(15_000);
  await runAction(() => appLifecycle.setForeground(true));

  expect(screen.getByRole('button', {name: 'Open in 15 s'})).toBeDisabled();
});

test('does not count an attempt that the user leaves', async () => {
  const services = await openPickerOverLimit(1);
  await submitSearch('pottery');

  await pressButton('Not now');

  expect(readCollection(services, 'backoffCounts').overLimitSession).toBe(1);
});

test('never delays Messages', async () => {
  const {browser} = await openPickerOverLimit(4);

  await pressControl('radio', /^Messages/);
  await pressButton('Open Messages');

  expect(browser.isMounted).toBe(true);
});
