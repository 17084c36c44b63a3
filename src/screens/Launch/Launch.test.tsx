import {screen} from '@testing-library/react-native';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {submitSearch} from '../../../test/picker';
import {pressButton, relaunchApp, renderApp} from '../../../test/renderApp';
import {getHeading} from '../../../test/sessionActions';

const TRUNCATED_TEXT = '{"version":1,"data":[{"id":';

async function renderWithUnreadableKey() {
  const services = createFakeServices();
  services.storage.failReads('errand.platforms');
  return renderApp(services);
}

function renderWithStoredDrafts(text) {
  const services = createFakeServices();
  services.storage.items.set('errand.drafts', text);
  return renderApp(services);
}

async function removePlatformWhileWritesFail() {
  const services = await renderApp();
  services.storage.failWrites();
  await pressButton('Edit platforms');
  await pressButton('Remove YouTube');
  return services;
}

test('keeps the splash screen until the data is loaded', async () => {
  const services = createFakeServices();
  services.storage.getItem = () => new Promise(() => {});

  await renderApp(services);

  expect(services.device.isSplashScreenVisible).toBe(true);
});

test('hides the splash screen on Home', async () => {
  const {device} = await renderApp();

  expect(device.isSplashScreenVisible).toBe(false);
});

test('hides the splash screen on a storage failure', async () => {
  const {device} = await renderWithUnreadableKey();

  expect(device.isSplashScreenVisible).toBe(false);
});

test('loads the data on Retry after a storage failure', async () => {
  const {storage} = await renderWithUnreadableKey();
  storage.clearFaults();

  await pressButton('Retry');

  expect(screen.getByText('YouTube')).toBeOnTheScreen();
});

test('asks for an update when a later release stored the data', async () => {
  await renderWithStoredDrafts('{"version":2,"data":[]}');

  expect(getHeading('Update Errand to continue')).toBeOnTheScreen();
});

test('names a damaged collection', async () => {
  await renderWithStoredDrafts(TRUNCATED_TEXT);

  expect(screen.getByText(/Please check: drafts\./)).toBeOnTheScreen();
});

test('names a damaged collection after a launch that failed', async () => {
  const services = createFakeServices();
  services.storage.items.set('errand.drafts', TRUNCATED_TEXT);
  services.storage.failReads('errand.usage');
  await renderApp(services);
  services.storage.clearFaults();

  await pressButton('Retry');

  expect(screen.getByText(/Please check: drafts\./)).toBeOnTheScreen();
});

test('opens beside a damaged collection when the storage is full', async () => {
  const services = createFakeServices();
  services.storage.items.set('errand.drafts', TRUNCATED_TEXT);
  services.storage.failWrites();

  await renderApp(services);

  expect(screen.getByText(/Please check: drafts\./)).toBeOnTheScreen();
});

test('does not name a damaged collection again after OK', async () => {
  const services = await renderWithStoredDrafts(TRUNCATED_TEXT);
  await pressButton('OK');

  await relaunchApp(services);

  expect(screen.queryByText(/Please check/)).toBeNull();
});

test('reports a failed write', async () => {
  await removePlatformWhileWritesFail();

  expect(getHeading('Couldn’t save your changes')).toBeOnTheScreen();
});

test('stores the change on Retry after a failed write', async () => {
  const services = await removePlatformWhileWritesFail();
  services.storage.clearFaults();

  await pressButton('Retry');

  expect(readCollection(services, 'platforms')[0].enabled).toBe(false);
});

test('returns to Home on Restart after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const services = createFakeServices();
  services.Browser = () => {
    throw new Error('simulated render error');
  };
  await renderApp(services);
  await pressButton(/^YouTube/);
  await submitSearch('pottery');
  consoleError.mockRestore();

  await pressButton('Restart');

  expect(getHeading('What do you need?')).toBeOnTheScreen();
});
