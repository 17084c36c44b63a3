import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../createFakeServices';
import {pressButton, pressControl, renderApp} from '../renderApp';

test('acceptance 1: a fresh install onboards, and Home shows only the chosen platforms at 0 min', async () => {
  const services = createFakeServices();
  services.storage.items.clear();
  await renderApp(services);

  await pressButton('Get started');
  await pressButton('Continue');
  await pressControl('checkbox', 'YouTube');
  await pressControl('checkbox', 'Reddit');
  await pressButton('Continue with 2');
  await pressButton('Start using Errand');

  const cards = screen.getAllByRole('button', {name: /min used/});
  expect(cards.map(card => card.props.accessibilityLabel)).toEqual([
    'YouTube, 0 of 30 min used, Ready',
    'Reddit, 0 of 30 min used, Ready',
  ]);
});
