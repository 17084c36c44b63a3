import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {
  buildCustomRule,
  buildEntitlement,
  buildSettings,
} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  enterText,
  pressButton,
  pressControl,
  setSwitch,
} from '../../../test/renderApp';
import {renderSettingsRow} from '../../../test/renderSettingsRow';
import {createRange} from '../../lib/arrays';

function renderRules(data) {
  return renderSettingsRow(
    /^Custom block rules/,
    createFakeServices({entitlement: buildEntitlement(), ...data}),
  );
}

async function renderNewRule(data) {
  const services = await renderRules(data);
  await pressButton('Add a rule');
  return services;
}

async function renderExistingRule(data) {
  const services = await renderRules({
    customRules: [buildCustomRule()],
    ...data,
  });
  await pressButton(/^\/feed\/history/);
  return services;
}

async function savePath(text) {
  await enterText('Link or path', text);
  await pressButton('Save rule');
}

async function saveSelector(text) {
  await pressControl('radio', 'Hide a part');
  await enterText('CSS selector', text);
  await pressButton('Save rule');
}

function readPatterns(services) {
  return readCollection(services, 'customRules').map(rule => rule.pattern);
}

describe('a new rule', () => {
  test.each([
    '/feed/history',
    'feed/history',
    '  /feed/history/ ',
    'https://www.youtube.com/feed/history?app=desktop',
  ])('stores %j as /feed/history', async text => {
    const services = await renderNewRule();

    await savePath(text);

    expect(readPatterns(services)).toEqual(['/feed/history']);
  });

  test('appears in the list after saving', async () => {
    await renderNewRule();

    await saveSelector('#comments');

    expect(screen.getByRole('switch', {name: 'Rule #comments'})).toBeChecked();
  });

  test('shows the path that a pasted link would block', async () => {
    await renderNewRule();

    await enterText('Link or path', 'youtube.com/Feed/History');

    expect(screen.getByText('/feed/history')).toBeOnTheScreen();
  });

  test.each([
    [/^Enter what to block/, ' '],
    [/^Use at most 500 characters/, 'a'.repeat(501)],
    [/^That link isn’t on YouTube/, 'https://example.com/videos'],
    [/^This would block a page that Errand opens/, '/results'],
    [/^This would stop you from signing in/, '/signin'],
  ])('is refused with the message %s', async (expectedMessage, text) => {
    await renderNewRule();

    await savePath(text);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('is refused when its selector contains declarations', async () => {
    await renderNewRule();

    await saveSelector('a {} body {background: red}');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^That isn’t a CSS selector/,
    );
  });

  test('is refused past 200 rules', async () => {
    const customRules = createRange(1, 200).map(index =>
      buildCustomRule({
        id: `rule-${index}`,
        platformId: 'reddit',
        pattern: `/r/topic${index}`,
      }),
    );
    await renderNewRule({customRules});

    await savePath('/feed/history');

    expect(screen.getByRole('alert')).toHaveTextContent(
      /^You can have 200 rules/,
    );
  });

  test('closes the keyboard, which can cover the error', async () => {
    await renderNewRule();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await savePath('/results');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('asks before typed text is discarded', async () => {
    await renderNewRule();
    await enterText('Link or path', '/feed/history');

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an existing rule', () => {
  test('is replaced by its edit', async () => {
    const services = await renderExistingRule();

    await savePath('/playlist');

    expect(readPatterns(services)).toEqual(['/playlist']);
  });

  test('can be deleted', async () => {
    const services = await renderExistingRule();

    await pressButton('Delete rule');

    expect(readPatterns(services)).toEqual([]);
  });

  test('returns on Undo', async () => {
    const services = await renderExistingRule();
    await pressButton('Delete rule');

    await pressButton('Undo');

    expect(readPatterns(services)).toEqual(['/feed/history']);
  });

  test('stays until its deletion is due in strict mode', async () => {
    const services = await renderExistingRule({
      settings: buildSettings({strictMode: true}),
    });

    await pressButton('Delete rule');

    expect(readPatterns(services)).toEqual(['/feed/history']);
  });
});

describe('a pattern that strict mode deferred', () => {
  async function renderDeferredPattern() {
    const services = await renderExistingRule({
      settings: buildSettings({strictMode: true}),
    });
    await savePath('/playlist');
    return services;
  }

  test('is in the editor when it opens again', async () => {
    await renderDeferredPattern();

    await pressButton(/^\/feed\/history/);

    expect(screen.getByLabelText('Link or path')).toHaveDisplayValue(
      '/playlist',
    );
  });

  test('is kept when the rule is switched off', async () => {
    const services = await renderDeferredPattern();

    await setSwitch('Rule /feed/history', false);

    expect(readCollection(services, 'pendingChanges')).toMatchObject([
      {value: {pattern: '/playlist', enabled: false}},
    ]);
  });
});
