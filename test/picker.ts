import type {CollectionValues} from '../src/lib/store/collections';
import {createFakeServices, type FakeServices} from './createFakeServices';
import {enterText, pressButton, renderApp} from './renderApp';

export async function openPicker(
  platformName: string,
  data?: Partial<CollectionValues>,
): Promise<FakeServices> {
  const services = await renderApp(createFakeServices(data));
  await pressButton(new RegExp(`^${platformName}`));
  return services;
}

export async function submitSearch(text: string): Promise<void> {
  await enterText('Search or paste a link', text);
  await pressButton(/^(Search for up to|Open link)/);
}
