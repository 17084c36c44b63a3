import {screen} from '@testing-library/react-native';
import {buildRoutine, buildSettings, NOW} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {pressButton, relaunchApp, setSwitch} from '../../../test/renderApp';

const settings = buildSettings({strictMode: true});

test('turns on after the confirmation', async () => {
  await openTab('Settings');

  await setSwitch('Strict mode', true);
  await pressButton('Turn on');

  expect(screen.getByRole('switch', {name: 'Strict mode'})).toBeChecked();
});

test('stays off when the confirmation is cancelled', async () => {
  await openTab('Settings');

  await setSwitch('Strict mode', true);
  await pressButton('Cancel');

  expect(screen.getByRole('switch', {name: 'Strict mode'})).not.toBeChecked();
});

test('defers turning off', async () => {
  await openTab('Settings', {settings});

  await setSwitch('Strict mode', false);

  expect(screen.getByText('Turns off at 10:00 AM tomorrow')).toBeOnTheScreen();
});

test('turns off after 24 hours', async () => {
  const services = await openTab('Settings', {settings});
  await setSwitch('Strict mode', false);

  const relaunched = await relaunchApp(services, new Date('2027-01-12T10:00'));

  expect(readCollection(relaunched, 'settings').strictMode).toBe(false);
});

test('applies later pending changes when it turns off', async () => {
  const services = await openTab('Settings', {
    settings,
    routines: [buildRoutine()],
    pendingChanges: [
      {
        kind: 'strictMode',
        recordId: 'settings',
        value: false,
        appliesAt: NOW.toISOString(),
      },
      {
        kind: 'routine',
        recordId: 'routine-1',
        value: null,
        appliesAt: new Date('2027-01-11T18:00').toISOString(),
      },
    ],
  });

  expect(readCollection(services, 'routines')).toEqual([]);
});
