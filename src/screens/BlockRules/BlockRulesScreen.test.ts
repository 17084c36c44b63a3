import {screen} from '@testing-library/react-native';
import {
  buildCustomRule,
  buildEntitlement,
  buildSettings,
} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {pressButton, pressControl, setSwitch} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';
import {createRange} from '../../lib/arrays';

function renderRules(data) {
  return renderSettingsRow(/^Custom block rules/, createFakeServices(data));
}

describe('without Pro', () => {
  test('describes the built-in rules in plain words', async () => {
    await renderRules();

    expect(
      screen.getByText('Home and explore feeds never open'),
    ).toBeOnTheScreen();
  });

  test('leads from adding a rule to the Paywall', async () => {
    await renderRules();

    await pressButton('Add rules with Pro');

    expect(
      screen.getByRole('heading', {name: 'Hide whatever pulls you in.'}),
    ).toBeOnTheScreen();
  });

  test('shows the rules of an expired subscription as inactive', async () => {
    await renderRules({
      entitlement: buildEntitlement({pro: false}),
      customRules: [buildCustomRule()],
    });

    expect(
      screen.getByRole('button', {name: /^\/feed\/history/}),
    ).toHaveTextContent(/Inactive/);
  });
});

describe('with Pro', () => {
  const proData = {
    entitlement: buildEntitlement(),
    customRules: [buildCustomRule()],
  };

  test('offers no switch for a built-in rule', async () => {
    await renderRules({...proData, customRules: []});

    expect(screen.queryByRole('switch')).toBeNull();
  });

  test('lists only the rules of the chosen platform', async () => {
    await renderRules(proData);

    await pressControl('radio', 'Instagram');

    expect(screen.queryByText('/feed/history')).toBeNull();
  });

  test('switches a rule off', async () => {
    const services = await renderRules(proData);

    await setSwitch('Rule /feed/history', false);

    expect(readCollection(services, 'customRules')).toEqual([
      buildCustomRule({enabled: false}),
    ]);
  });

  test('shows the pending change on the row in strict mode', async () => {
    await renderRules({
      ...proData,
      settings: buildSettings({strictMode: true}),
    });

    await setSwitch('Rule /feed/history', false);

    expect(
      screen.getByRole('switch', {name: 'Rule /feed/history'}),
    ).toBeChecked();
    expect(
      screen.getByRole('button', {name: 'Cancel the change to /feed/history'}),
    ).toBeOnTheScreen();
  });

  test('mounts only the first rows of 200 rules', async () => {
    const customRules = createRange(1, 200).map(index =>
      buildCustomRule({id: `rule-${index}`, pattern: `/page-${index}`}),
    );

    await renderRules({...proData, customRules});

    expect(screen.getAllByRole('switch')).toHaveLength(10);
  });
});
