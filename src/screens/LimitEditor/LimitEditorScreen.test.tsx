import {screen} from '@testing-library/react-native';
import {buildPlatform} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {
  pressButton,
  pressControl,
  selectPickerValue,
} from '../../../test/renderApp';

async function openEditor(limits = {}) {
  const services = await openTab('Limits', {
    platforms: [buildPlatform(limits)],
  });
  await pressButton(/^YouTube/);
  return services;
}

test('shows a saved daily limit in the list', async () => {
  await openEditor();

  await pressControl('radio', '45 min');
  await pressButton('Save limits');

  expect(screen.getByRole('button', {name: /^YouTube/})).toHaveTextContent(
    /45 min/,
  );
});

test('saves a session length from the picker', async () => {
  const services = await openEditor({dailyLimitMin: 120});

  await pressButton('Session length: 10 min');
  await selectPickerValue('Session length', 90);
  await pressButton('Done');
  await pressButton('Save limits');

  expect(readCollection(services, 'platforms')).toMatchObject([
    {defaultSessionMin: 90},
  ]);
});

test('shortens the session to a lowered daily limit', async () => {
  const services = await openEditor({dailyLimitMin: 30, defaultSessionMin: 25});

  await pressControl('radio', '15 min');
  await pressButton('Save limits');

  expect(readCollection(services, 'platforms')).toMatchObject([
    {defaultSessionMin: 15},
  ]);
});

test.each([
  ['Decrease: Daily limit', {dailyLimitMin: 5, defaultSessionMin: 5}],
  ['Increase: Daily limit', {dailyLimitMin: 240}],
  ['Decrease: Session length', {defaultSessionMin: 1}],
  ['Increase: Session length', {dailyLimitMin: 30, defaultSessionMin: 30}],
])('disables "%s" at %j', async (name, limits) => {
  await openEditor(limits);

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('asks before discarding a change', async () => {
  await openEditor();

  await pressControl('radio', '45 min');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});
