import {screen} from '@testing-library/react-native';
import {buildEntitlement, buildSettings} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {pressButton, pressControl} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';
import {createCustomTheme} from '../../styles/customTheme';
import {DARK_PALETTE, LIGHT_PALETTE} from '../../styles/palettes';

const DARK_ROSE = {accentColor: '#DB2777', base: 'dark'};
const DARK_ROSE_COLORS = createCustomTheme(DARK_ROSE).colors;

function renderThemeScreen(data) {
  return renderSettingsRow(/^Theme/, createFakeServices(data));
}

function getTitle() {
  return screen.getByRole('heading', {name: 'Theme'});
}

async function chooseDarkRose() {
  await pressControl('radio', /^Custom/);
  await pressControl('radio', 'Rose');
  await pressControl('radio', 'Dark base');
}

describe('without Pro', () => {
  test('applies the dark theme', async () => {
    await renderThemeScreen();

    await pressControl('radio', 'Dark');

    expect(getTitle()).toHaveStyle({color: DARK_PALETTE.onSurface});
  });

  test('stores the chosen theme', async () => {
    const services = await renderThemeScreen();

    await pressControl('radio', 'Light');

    expect(readCollection(services, 'settings').theme).toBe('light');
  });

  test('previews a custom theme', async () => {
    await renderThemeScreen();

    await chooseDarkRose();

    expect(screen.getByLabelText('A sample of the theme')).toHaveStyle({
      backgroundColor: DARK_ROSE_COLORS.background,
    });
  });

  test('does not apply a custom theme', async () => {
    await renderThemeScreen();

    await chooseDarkRose();

    expect(getTitle()).toHaveStyle({color: LIGHT_PALETTE.onSurface});
  });

  test('applies the previewed theme after a purchase', async () => {
    await renderThemeScreen();
    await chooseDarkRose();

    await pressButton('Use it with Pro');
    await pressButton('Buy Pro');

    expect(getTitle()).toHaveStyle({color: DARK_ROSE_COLORS.onSurface});
  });
});

test('stores a custom theme with Pro', async () => {
  const services = await renderThemeScreen({entitlement: buildEntitlement()});

  await chooseDarkRose();

  expect(readCollection(services, 'settings')).toMatchObject({
    theme: 'custom',
    customTheme: DARK_ROSE,
  });
});

describe('after Pro expires', () => {
  const expiredData = {
    entitlement: buildEntitlement({expiresAt: '2026-12-11T10:00:00.000Z'}),
    settings: buildSettings({theme: 'custom', customTheme: DARK_ROSE}),
  };

  test('falls back to the base of the custom theme', async () => {
    await renderThemeScreen(expiredData);

    expect(getTitle()).toHaveStyle({color: DARK_PALETTE.onSurface});
  });

  test('keeps the custom theme', async () => {
    const services = await renderThemeScreen(expiredData);

    expect(readCollection(services, 'settings')).toMatchObject({
      theme: 'custom',
      customTheme: DARK_ROSE,
    });
  });
});
