import {screen} from '@testing-library/react-native';
import {
  buildProtectedApp,
  buildSession,
  buildUsageDay,
} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {
  advanceTime,
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/renderApp';
import {getStorageKey} from '../../lib/store/storageFormat';

const FIRST_WEEK = {
  usage: [
    buildUsageDay({
      date: '2027-01-09',
      targetId: 'instagram',
      secondsUsed: 4200,
      blockedCount: 3,
    }),
    buildUsageDay({secondsUsed: 900, blockedCount: 2, interceptCount: 4}),
    buildUsageDay({targetId: 'instagram', secondsUsed: 300}),
  ],
  sessions: [
    buildSession({
      id: 'saturday',
      purpose: 'following',
      startedAt: new Date('2027-01-09T15:00').toISOString(),
      secondsUsed: 4200,
    }),
    buildSession({id: 'monday', purpose: 'search', secondsUsed: 1200}),
  ],
};

function getLabels(role) {
  return screen
    .getAllByRole(role)
    .map(({props}) => props['aria-label'] ?? props.accessibilityLabel);
}

async function openStatsWithUnreadableSessions() {
  const services = await renderApp(createFakeServices(FIRST_WEEK));
  services.storage.failReads(getStorageKey('sessions'));
  await pressControl('tab', 'Stats');
  return services;
}

test('leads from the empty state to Home', async () => {
  await openTab('Stats');

  await pressButton('Choose a platform');

  expect(screen.getByRole('tab', {name: 'Home'})).toBeSelected();
});

test('states each bar of the chart in text', async () => {
  await openTab('Stats', FIRST_WEEK);

  expect(getLabels('radio')).toEqual([
    'Tuesday: 0 min',
    'Wednesday: 0 min',
    'Thursday: 0 min',
    'Friday: 0 min',
    'Saturday: 1 h 10 min',
    'Sunday: 0 min',
    'Today: 20 min',
  ]);
});

test('shows the daily average', async () => {
  await openTab('Stats', FIRST_WEEK);

  expect(screen.getByText('30 min')).toBeOnTheScreen();
});

test('shows the counts and splits of the week', async () => {
  await openTab('Stats', FIRST_WEEK, 'android');

  expect(getLabels('group')).toEqual([
    'blocked: 5',
    'app pauses: 4',
    'Instagram: 1 h 15 min',
    'YouTube: 15 min',
    'Following: 1 h 10 min',
    'Search: 20 min',
  ]);
});

test('narrows the counts and splits to a selected day', async () => {
  await openTab('Stats', FIRST_WEEK, 'android');

  await pressControl('radio', /^Saturday/);

  expect(getLabels('group')).toEqual([
    'blocked: 3',
    'app pauses: 0',
    'Instagram: 1 h 10 min',
    'Following: 1 h 10 min',
  ]);
});

test('returns from a selected day to the week', async () => {
  await openTab('Stats', FIRST_WEEK);
  await pressControl('radio', /^Saturday/);

  await pressButton('Show week');

  expect(screen.getByText('Daily average, last 3 days')).toBeOnTheScreen();
});

test('shows no intercepts on iOS', async () => {
  await openTab('Stats', FIRST_WEEK, 'ios');

  expect(screen.queryByText('app pauses')).toBeNull();
});

test('has no comparison in the first week', async () => {
  await openTab('Stats', FIRST_WEEK);

  expect(
    screen.getByText('No earlier week to compare with yet'),
  ).toBeOnTheScreen();
});

test.each([
  [820, '18% less'],
  [1000, 'No change'],
  [1500, '50% more'],
])(
  'shows %i seconds after a week of 1000 as "%s"',
  async (secondsUsed, expected) => {
    await openTab('Stats', {
      usage: [
        buildUsageDay({date: '2026-12-29', secondsUsed: 1000}),
        buildUsageDay({secondsUsed}),
      ],
    });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  },
);

test('does not show a few seconds as no time', async () => {
  await openTab('Stats', {usage: [buildUsageDay({secondsUsed: 20})]});

  expect(screen.getByLabelText('YouTube: Under 1 min')).toBeOnTheScreen();
});

test.each([
  ['com.example.chess', 'Chess: 5 min'],
  ['com.example.news', 'Removed app: 5 min'],
])('lists the time in %s as "%s"', async (targetId, expected) => {
  const protectedApps = [
    buildProtectedApp({packageName: 'com.example.chess', label: 'Chess'}),
  ];
  await openTab(
    'Stats',
    {protectedApps, usage: [buildUsageDay({targetId, secondsUsed: 300})]},
    'android',
  );

  expect(screen.getByLabelText(expected)).toBeOnTheScreen();
});

test('starts a new bar at midnight', async () => {
  await renderApp(createFakeServices(FIRST_WEEK), new Date('2027-01-11T23:59'));
  await pressControl('tab', 'Stats');

  await advanceTime(60_000);

  expect(getLabels('radio').slice(-2)).toEqual([
    'Monday: 20 min',
    'Today: 0 min',
  ]);
});

test('keeps the platform split when the sessions cannot be read', async () => {
  await openStatsWithUnreadableSessions();

  expect(screen.getByLabelText('YouTube: 15 min')).toBeOnTheScreen();
});

test('loads the purpose split on Retry', async () => {
  const services = await openStatsWithUnreadableSessions();
  services.storage.clearFaults();

  await pressButton(/Retry/);

  expect(screen.getByLabelText('Search: 20 min')).toBeOnTheScreen();
});
