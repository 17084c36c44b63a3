import {createFakeServices, type FakeServices} from './createFakeServices';
import {pressButton, pressControl, renderApp} from './renderApp';

/** Launches the app and opens the Settings row whose name matches `name`. */
export async function renderSettingsRow(
  name: RegExp,
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  await renderApp(services);
  await pressControl('tab', 'Settings');
  await pressButton(name);
  return services;
}
