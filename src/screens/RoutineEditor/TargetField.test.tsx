import {screen} from '@testing-library/react-native';
import {buildProtectedApp, buildRoutine} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {pressButton, pressControl} from '../../../test/renderApp';

const REMOVED_TARGETS = {
  platformIds: ['reddit'],
  protectedAppIds: ['com.example.news'],
};

async function openEditor(targets = {platformIds: ['youtube']}) {
  const protectedApps = [
    buildProtectedApp(),
    buildProtectedApp({packageName: 'com.example.chess', label: 'Chess'}),
  ];
  const services = await openTab(
    'Limits',
    {protectedApps, routines: [buildRoutine(targets)]},
    'android',
  );
  await pressButton(/^Deep work/);
  return services;
}

test('preselects the app of a chosen platform', async () => {
  await openEditor();

  await pressControl('checkbox', 'Instagram');

  expect(screen.getByRole('checkbox', {name: 'Instagram app'})).toBeChecked();
});

test('keeps a platform selected when its app is cleared', async () => {
  const services = await openEditor({
    platformIds: ['instagram'],
    protectedAppIds: ['com.instagram.android'],
  });

  await pressControl('checkbox', 'Instagram app');
  await pressButton('Save routine');

  expect(readCollection(services, 'routines')).toMatchObject([
    {platformIds: ['instagram'], protectedAppIds: []},
  ]);
});

test('saves a routine that pauses only an app', async () => {
  const services = await openEditor();

  await pressControl('checkbox', 'YouTube');
  await pressControl('checkbox', 'Chess app');
  await pressButton('Save routine');

  expect(readCollection(services, 'routines')).toMatchObject([
    {platformIds: [], protectedAppIds: ['com.example.chess']},
  ]);
});

test('selects every platform and app', async () => {
  const services = await openEditor();

  await pressButton('Select all');
  await pressButton('Save routine');

  expect(readCollection(services, 'routines')).toMatchObject([
    {
      platformIds: ['youtube', 'instagram'],
      protectedAppIds: ['com.instagram.android', 'com.example.chess'],
    },
  ]);
});

test('clears every platform and app', async () => {
  await openEditor();
  await pressButton('Select all');

  await pressButton('Clear all');

  expect(
    screen.queryAllByRole('checkbox', {
      name: /YouTube|Instagram|Chess/,
      checked: true,
    }),
  ).toHaveLength(0);
});

test('does not count removed platforms and apps as targets', async () => {
  await openEditor(REMOVED_TARGETS);

  await pressButton('Save routine');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose at least one platform or app.',
  );
});

test('keeps removed platforms and apps in the routine for their return', async () => {
  const services = await openEditor(REMOVED_TARGETS);

  await pressControl('checkbox', 'YouTube');
  await pressButton('Save routine');

  expect(readCollection(services, 'routines')).toMatchObject([
    {platformIds: ['reddit', 'youtube'], protectedAppIds: ['com.example.news']},
  ]);
});
