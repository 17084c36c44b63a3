import {screen} from '@testing-library/react-native';
import {buildProfile} from '../builders';
import {createFakeServices} from '../createFakeServices';
import {pressButton, pressControl, renderApp} from '../renderApp';

test('acceptance 4: Messages opens the Paywall for a free user, and no session starts', async () => {
  const services = await renderApp(
    createFakeServices({profiles: [buildProfile()]}),
  );
  await pressButton(/^Instagram/);

  await pressControl('radio', /^Messages/);

  expect(screen.getByRole('button', {name: 'Buy Pro'})).toBeOnTheScreen();
  expect(services.browser.startUrls).toEqual([]);
});
