import {screen} from '@testing-library/react-native';
import {
  buildEntitlement,
  buildProfile,
  buildUsageDay,
} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openPicker, submitSearch} from '../../../test/picker';
import {enterText, pressButton, pressControl} from '../../../test/renderApp';

const TWO_PROFILES = [
  buildProfile({lastUsedAt: '2027-01-01T00:00:00.000Z'}),
  buildProfile({
    id: 'profile-2',
    label: 'Studio',
    containerId: 'container-2',
    lastUsedAt: '2027-01-09T00:00:00.000Z',
  }),
];

describe('purposes', () => {
  test('opens the results of a query', async () => {
    const {browser} = await openPicker('YouTube');

    await submitSearch('glaze & kiln');

    expect(browser.currentUrl).toBe(
      'https://m.youtube.com/results?search_query=glaze%20%26%20kiln',
    );
  });

  test('asks for a query when the field is empty', async () => {
    await openPicker('YouTube');

    await submitSearch('  ');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Type what you’re looking for.',
    );
  });

  test('disables an unavailable purpose and gives the reason', async () => {
    await openPicker('YouTube');

    expect(
      screen.getByRole('radio', {name: 'YouTube has no messages on the web.'}),
    ).toBeDisabled();
  });

  test('runs a timed browse for the chosen duration', async () => {
    await openPicker('Instagram', {profiles: [buildProfile()]});

    await pressControl('radio', /^Timed browse/);
    await pressControl('radio', '5 min');
    await pressButton('Browse for 5 min');

    expect(screen.getByText('5:00')).toBeOnTheScreen();
  });

  test('asks for a topic for a timed browse when signed out', async () => {
    const {browser} = await openPicker('YouTube');

    await pressControl('radio', /^Timed browse/);
    await enterText('Topic to browse', 'pottery');
    await pressButton(/^Browse for/);

    expect(browser.currentUrl).toBe(
      'https://m.youtube.com/results?search_query=pottery',
    );
  });

  test('disables timed browse at the daily limit', async () => {
    await openPicker('YouTube', {usage: [buildUsageDay({secondsUsed: 1800})]});

    expect(screen.getByRole('radio', {name: /^Timed browse/})).toBeDisabled();
  });
});

describe('profiles', () => {
  test('preselects the profile that was used last', async () => {
    const {browser} = await openPicker('Instagram', {profiles: TWO_PROFILES});

    await submitSearch('pottery');

    expect(browser.props.containerId).toBe('container-2');
  });

  test('opens the chosen profile’s container', async () => {
    const {browser} = await openPicker('Instagram', {profiles: TWO_PROFILES});

    await pressButton('Profile: Studio');
    await pressControl('radio', 'Personal');
    await submitSearch('pottery');

    expect(browser.props.containerId).toBe('container-1');
  });

  test('leads to sign-in when the purpose needs a profile', async () => {
    await openPicker('Instagram', {entitlement: buildEntitlement()});

    await pressControl('radio', /^Messages/);
    await pressButton('Sign in to Instagram');

    expect(screen.getByLabelText('Profile name')).toBeOnTheScreen();
  });

  test('remembers the user’s own handle on the profile', async () => {
    const services = await openPicker('Instagram', {
      entitlement: buildEntitlement(),
      profiles: [buildProfile()],
    });

    await pressControl('radio', /^Profile/);
    await enterText('Your username', ' @Kiln.Notes ');
    await pressButton('Open your profile');

    expect(readCollection(services, 'profiles')[0].handle).toBe('kiln.notes');
  });
});

describe('links', () => {
  test('opens a pasted link', async () => {
    const {browser} = await openPicker('YouTube');

    await submitSearch(' youtu.be/zY9xW8vU7tS ');

    expect(browser.currentUrl).toBe('https://youtu.be/zY9xW8vU7tS');
  });

  test('refuses a blocked link with its reason', async () => {
    await openPicker('YouTube');

    await submitSearch('https://youtube.com/shorts/aB1cD2eF3gH');

    expect(screen.getByRole('alert')).toHaveTextContent(
      'That link leads to short videos, so it stays blocked.',
    );
  });

  test('hands a link over to the picker of its own platform', async () => {
    await openPicker('YouTube');

    await submitSearch('https://www.reddit.com/r/pottery/');

    expect(screen.getByRole('heading', {name: 'Reddit'})).toBeOnTheScreen();
  });

  test('gives a link 2 minutes past the daily limit', async () => {
    await openPicker('YouTube', {usage: [buildUsageDay({secondsUsed: 1800})]});

    await submitSearch('https://youtu.be/zY9xW8vU7tS');

    expect(screen.getByText('2:00')).toBeOnTheScreen();
  });
});
