import {screen} from '@testing-library/react-native';
import {buildPlatform} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  selectPickerValue,
} from '../../../test/renderApp';
import {DEFAULT_SETTINGS} from '../../types/settings';

async function openPlatformsStep(platforms = []) {
  const services = await renderApp(
    createFakeServices({settings: DEFAULT_SETTINGS, platforms}),
  );
  await pressButton('Get started');
  await pressButton('Continue');
  return services;
}

async function openLimitStep() {
  const services = await openPlatformsStep();
  await pressControl('checkbox', 'YouTube');
  await pressButton('Continue with 1');
  return services;
}

test('cannot continue without a platform', async () => {
  await openPlatformsStep();

  expect(
    screen.getByRole('button', {name: 'Choose at least one'}),
  ).toBeDisabled();
});

test('keeps the chosen platforms after going back', async () => {
  await openPlatformsStep();
  await pressControl('checkbox', 'Reddit');

  await pressButton('Back');
  await pressButton('Continue');

  expect(screen.getByRole('checkbox', {name: 'Reddit'})).toBeChecked();
});

test('gives the platform the daily limit from the picker', async () => {
  const services = await openLimitStep();

  await pressButton('Daily limit: 30 min');
  await selectPickerValue('Daily limit', 17);
  await pressButton('Done');
  await pressButton('Start using Errand');

  expect(readCollection(services, 'platforms')).toMatchObject([
    {id: 'youtube', dailyLimitMin: 17},
  ]);
});

test('stops the stepper at 5 minutes', async () => {
  await openLimitStep();

  await pressControl('radio', '15 min');
  await pressButton('Decrease: Daily limit');
  await pressButton('Decrease: Daily limit');

  expect(
    screen.getByRole('button', {name: 'Decrease: Daily limit'}),
  ).toBeDisabled();
});

test('opens Home at the next launch', async () => {
  const services = await openLimitStep();
  await pressButton('Start using Errand');

  await relaunchApp(services);

  expect(
    screen.getByRole('heading', {name: 'What do you need?'}),
  ).toBeOnTheScreen();
});

test('keeps stored limits when damaged settings make onboarding repeat', async () => {
  const services = await openPlatformsStep([
    buildPlatform({dailyLimitMin: 10}),
  ]);

  await pressButton('Continue with 1');
  await pressButton('Start using Errand');

  expect(readCollection(services, 'platforms')).toMatchObject([
    {dailyLimitMin: 10},
  ]);
});
