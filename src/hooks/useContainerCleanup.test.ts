import {buildProfile, NOW} from '../../test/builders';
import {createFakeServices} from '../../test/createFakeServices';
import {renderApp} from '../../test/renderApp';
import {getStorageKey} from '../lib/store/storageFormat';

function createServicesWithContainers() {
  const services = createFakeServices({
    profiles: [buildProfile({containerId: 'profile'})],
    guestContainers: [
      {
        platformId: 'youtube',
        containerId: 'guest',
        lastUsedAt: NOW.toISOString(),
      },
    ],
  });
  for (const containerId of ['profile', 'guest', 'unreferenced']) {
    services.webContainers.setCookie(containerId, 'account', 'mira');
  }
  return services;
}

test('a launch removes only the unreferenced containers', async () => {
  const {webContainers} = await renderApp(createServicesWithContainers());

  expect(Object.keys(webContainers.state.cookies)).toEqual([
    'profile',
    'guest',
  ]);
});

test.each(['profiles', 'guestContainers'])(
  'a launch removes no container when %s is damaged',
  async name => {
    const services = createServicesWithContainers();
    services.storage.items.set(
      getStorageKey(name),
      '{"version":1,"data":[{"id',
    );

    await renderApp(services);

    expect(Object.keys(services.webContainers.state.cookies)).toEqual([
      'profile',
      'guest',
      'unreferenced',
    ]);
  },
);
