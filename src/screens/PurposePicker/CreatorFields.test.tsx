import {screen} from '@testing-library/react-native';
import {readCollection} from '../../../test/createFakeServices';
import {openPicker} from '../../../test/picker';
import {enterText, pressButton, pressControl} from '../../../test/renderApp';
import {createRange} from '../../lib/arrays';

const PIN = {platformId: 'youtube', handle: 'kilnnotes'};

async function openFollowing(pins) {
  const services = await openPicker('YouTube', {pins});
  await pressControl('radio', /^Following/);
  return services;
}

async function pinAccount(text) {
  await enterText('Account name or profile link', text);
  await pressButton('Pin this account');
}

test.each([
  'kilnnotes',
  ' @KilnNotes ',
  'https://www.youtube.com/@kilnnotes?si=1',
])('pins the same account for "%s"', async text => {
  const services = await openFollowing([]);

  await pinAccount(text);

  expect(readCollection(services, 'pins')).toEqual([PIN]);
});

test('opens a pinned account in one tap when signed out', async () => {
  const {browser} = await openFollowing([PIN]);

  await pressButton('Open @kilnnotes');

  expect(browser.currentUrl).toBe('https://m.youtube.com/@kilnnotes/videos');
});

test('refuses a second pin of the same account', async () => {
  await openFollowing([PIN]);

  await pinAccount('@KILNNOTES');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That account is already pinned.',
  );
});

test('refuses the 51st pin and names the limit', async () => {
  await openFollowing(
    createRange(1, 50).map(index => ({...PIN, handle: `account${index}`})),
  );

  await pinAccount('kilnnotes');

  expect(screen.getByRole('alert')).toHaveTextContent(/up to 50 accounts/);
});

test('unpins an account', async () => {
  const services = await openFollowing([PIN]);

  await pressButton('Unpin @kilnnotes');

  expect(readCollection(services, 'pins')).toEqual([]);
});

test('restores an unpinned account on Undo', async () => {
  const services = await openFollowing([PIN]);
  await pressButton('Unpin @kilnnotes');

  await pressButton('Undo');

  expect(readCollection(services, 'pins')).toEqual([PIN]);
});
