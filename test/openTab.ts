import type {CollectionValues} from '../src/lib/store/collections';
import type {TabParamList} from '../src/navigation/routes';
import {createFakeServices, type FakeServices} from './createFakeServices';
import {pressControl, renderApp} from './renderApp';

/** Launches the app on `data` and selects the tab `name`. */
export async function openTab(
  name: keyof TabParamList,
  data?: Partial<CollectionValues>,
  os?: 'ios' | 'android',
): Promise<FakeServices> {
  const services = await renderApp(createFakeServices(data, os));
  await pressControl('tab', name);
  return services;
}
