import {screen} from '@testing-library/react-native';
import {createFakeServices} from '../../test/createFakeServices';
import {
  advanceTime,
  relaunchApp,
  renderApp,
  runAction,
} from '../../test/renderApp';
import {bundledConfig} from '../lib/config/bundledConfig';

const NEXT_VERSION = bundledConfig.version + 1;

function buildRenamedConfig(version = NEXT_VERSION) {
  return {
    ...bundledConfig,
    version,
    platforms: bundledConfig.platforms.map(platform =>
      platform.id === 'youtube' ? {...platform, name: 'Renamed'} : platform,
    ),
  };
}

function renderWithResponse(config, fault = null) {
  const services = createFakeServices();
  services.api.config = config;
  services.api.fault = fault;
  return renderApp(services);
}

test('uses a newer config from the server', async () => {
  await renderWithResponse(buildRenamedConfig());

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('uses the cached config when the server fails at the next launch', async () => {
  const services = await renderWithResponse(buildRenamedConfig());
  services.api.fault = 'http500';

  await relaunchApp(services);

  expect(screen.getByText('Renamed')).toBeOnTheScreen();
});

test('shows Home before a slow server answers', async () => {
  await renderWithResponse(buildRenamedConfig(), 'timeout');

  expect(screen.getByText('YouTube')).toBeOnTheScreen();
});

test.each([
  ['a slow', buildRenamedConfig(), 'timeout'],
  ['a failed', buildRenamedConfig(), 'http500'],
  ['an invalid', {...buildRenamedConfig(), capabilities: []}, null],
  ['an older', buildRenamedConfig(bundledConfig.version - 1), null],
])('keeps the bundled config after %s response', async (_, config, fault) => {
  await renderWithResponse(config, fault);

  await advanceTime(5000);

  expect(screen.getByText('YouTube')).toBeOnTheScreen();
});

test('uses the bundled config when the cache is unreadable', async () => {
  const services = createFakeServices();
  services.storage.failReads('errand.config');

  await renderApp(services);

  expect(screen.getByText('YouTube')).toBeOnTheScreen();
});

test('fetches an announced version by its number', async () => {
  const {api} = await renderApp();

  await runAction(() => api.announceConfigVersion(NEXT_VERSION));

  expect(api.configRequests).toEqual([undefined, NEXT_VERSION]);
});

test('does not fetch the version that it already has', async () => {
  const {api} = await renderApp();

  await runAction(() => api.announceConfigVersion(bundledConfig.version));

  expect(api.configRequests).toEqual([undefined]);
});

test('stops listening in the background', async () => {
  const {api, appLifecycle} = await renderApp();

  await runAction(() => appLifecycle.setForeground(false));

  expect(api.hasConfigSubscriber()).toBe(false);
});
