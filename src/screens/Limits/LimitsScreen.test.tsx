import {screen} from '@testing-library/react-native';
import {
  buildPlatform,
  buildProtectedApp,
  buildRoutine,
} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {advanceTime, pressButton, setSwitch} from '../../../test/renderApp';
import {createRange} from '../../lib/arrays';

test('adds the focus template in one tap', async () => {
  const services = await openTab('Limits');

  await pressButton(/^Add Deep work/);

  expect(readCollection(services, 'routines')).toMatchObject([
    {
      kind: 'focus',
      weekdays: [1, 2, 3, 4, 5],
      startTime: '09:00',
      endTime: '12:00',
    },
  ]);
});

test('adds the sleep template for every platform and protected app', async () => {
  const services = await openTab(
    'Limits',
    {protectedApps: [buildProtectedApp()]},
    'android',
  );

  await pressButton(/^Add Wind down/);

  expect(readCollection(services, 'routines')).toMatchObject([
    {
      kind: 'sleep',
      platformIds: ['youtube', 'instagram'],
      protectedAppIds: ['com.instagram.android'],
    },
  ]);
});

test('stores no template while there is nothing to pause', async () => {
  const services = await openTab('Limits', {platforms: []});

  await pressButton(/^Add Deep work/);

  expect(readCollection(services, 'routines')).toEqual([]);
});

test('describes a routine to screen readers', async () => {
  await openTab('Limits', {routines: [buildRoutine()]});

  expect(
    screen.getByRole('button', {
      name: 'Deep work, Active now, Focus, 9:00 AM–12:00 PM, Monday, Instagram',
    }),
  ).toBeOnTheScreen();
});

test('says that a routine ends on the next day', async () => {
  await openTab('Limits', {
    routines: [buildRoutine({startTime: '22:00', endTime: '06:00'})],
  });

  expect(screen.getByText('10:00 PM–6:00 AM next day')).toBeOnTheScreen();
});

test('stops marking a routine as active when it ends', async () => {
  await openTab('Limits', {routines: [buildRoutine({endTime: '10:01'})]});

  await advanceTime(60_000);

  expect(screen.queryByText('Active now')).toBeNull();
});

test('switches a routine off', async () => {
  const services = await openTab('Limits', {routines: [buildRoutine()]});

  await setSwitch('Deep work', false);

  expect(readCollection(services, 'routines')).toMatchObject([
    {enabled: false},
  ]);
});

test('marks a routine whose targets were all removed', async () => {
  await openTab('Limits', {
    routines: [buildRoutine({platformIds: ['reddit']})],
  });

  expect(screen.getByText('Pauses nothing')).toBeOnTheScreen();
});

test('refuses a 51st routine before anything is typed', async () => {
  await openTab('Limits', {
    routines: createRange(1, 50).map(index =>
      buildRoutine({id: `routine-${index}`}),
    ),
  });

  await pressButton('New routine');

  expect(
    screen.getByText(
      'You can have up to 50 routines. Delete one to add another.',
    ),
  ).toBeOnTheScreen();
});

test('lists no limit for a removed platform', async () => {
  await openTab('Limits', {
    platforms: [buildPlatform({id: 'youtube', enabled: false})],
  });

  expect(screen.queryByRole('button', {name: /^YouTube/})).toBeNull();
});

test('lists the limit that a protected app shares with a platform missing from Home', async () => {
  await openTab(
    'Limits',
    {platforms: [], protectedApps: [buildProtectedApp()]},
    'android',
  );

  expect(screen.getByRole('button', {name: /^Instagram/})).toHaveTextContent(
    /30 min/,
  );
});
