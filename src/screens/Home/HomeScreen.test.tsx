import {screen} from '@testing-library/react-native';
import {buildUsageDay} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';

function renderWithUsage(usageDay, now) {
  return renderApp(createFakeServices({usage: [buildUsageDay(usageDay)]}), now);
}

function getCardNames() {
  return screen
    .getAllByRole('button', {name: /min used/})
    .map(card => card.props.accessibilityLabel.split(',')[0]);
}

async function finishSession() {
  await pressButton(/^YouTube/);
  await enterText('Search or paste a link', 'pottery');
  await pressButton(/^Search for up to/);
  await pressButton('End');
}

test('shows the minutes used out of the limit', async () => {
  await renderWithUsage({secondsUsed: 779});

  expect(
    screen.getByRole('button', {name: 'YouTube, 12 of 30 min used, Ready'}),
  ).toBeOnTheScreen();
});

test('shows a visit of under a minute', async () => {
  await renderWithUsage({secondsUsed: 20});

  expect(screen.getByText('<1 of 30 min')).toBeOnTheScreen();
});

test('shows Limit reached when no time remains', async () => {
  await renderWithUsage({secondsUsed: 1800});

  expect(
    screen.getByRole('button', {name: /^YouTube.*Limit reached$/}),
  ).toBeOnTheScreen();
});

test('does not charge one platform’s overrun to the others', async () => {
  await renderWithUsage({secondsUsed: 2400});

  expect(screen.getByText('30 min left')).toBeOnTheScreen();
});

test('shows today’s blocked attempts', async () => {
  await renderWithUsage({blockedCount: 7});

  expect(screen.getByText('7 feeds blocked today')).toBeOnTheScreen();
});

test('resets at midnight without a tap', async () => {
  await renderWithUsage({secondsUsed: 1800}, new Date(2027, 0, 11, 23, 59, 30));

  await advanceTime(30_000);

  expect(
    screen.getByRole('button', {name: 'YouTube, 0 of 30 min used, Ready'}),
  ).toBeOnTheScreen();
});

test('adds a platform from the empty state', async () => {
  await renderApp(createFakeServices({platforms: []}));

  await pressButton('Add a platform');
  await pressButton('Reddit');
  await pressButton('Done');

  expect(getCardNames()).toEqual(['Reddit']);
});

test.each([
  ['Remove YouTube', ['Instagram']],
  ['Move Instagram up', ['Instagram', 'YouTube']],
])('"%s" leaves %j', async (buttonName, expectedNames) => {
  await renderApp();

  await pressButton('Edit platforms');
  await pressButton(buttonName);
  await pressButton('Done');

  expect(getCardNames()).toEqual(expectedNames);
});

test('keeps the usage of a platform that is removed and added again', async () => {
  await renderWithUsage({secondsUsed: 600});

  await pressButton('Edit platforms');
  await pressButton('Remove YouTube');
  await pressButton('YouTube');
  await pressButton('Done');

  expect(
    screen.getByRole('button', {name: /^YouTube, 10 of 30/}),
  ).toBeOnTheScreen();
});

test('offers a check-in after a session', async () => {
  await renderApp();

  await finishSession();

  expect(screen.getByText('Done for now?')).toBeOnTheScreen();
});

test('drops the check-in offer after another tab was shown', async () => {
  await renderApp();
  await finishSession();

  await pressControl('tab', 'Settings');
  await pressControl('tab', 'Home');

  expect(screen.queryByText('Done for now?')).toBeNull();
});

test('adds visits of under a minute to today’s total', async () => {
  const usage = [
    buildUsageDay({secondsUsed: 40}),
    buildUsageDay({targetId: 'instagram', secondsUsed: 40}),
  ];

  await renderApp(createFakeServices({usage}));

  expect(screen.getByText('1')).toBeOnTheScreen();
});
