import {screen} from '@testing-library/react-native';
import {buildCheckIn, buildDraft} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {renderDrafts} from '../../../test/planActions';
import {
  advanceTime,
  enterText,
  pressButton,
  pressControl,
} from '../../../test/renderApp';
import {setForeground} from '../../../test/sessionActions';
import {createRange} from '../../lib/arrays';

const AUTOSAVE_DELAY_MS = 500;

async function renderNewDraft(text, data = {}) {
  const services = await renderDrafts(createFakeServices(data));
  await pressButton('New draft');
  await enterText('Caption', text);
  return services;
}

async function renderStoredDraft(data = {}) {
  const services = await renderDrafts(
    createFakeServices({drafts: [buildDraft()], ...data}),
  );
  await pressButton(/Market day/);
  return services;
}

describe('autosave', () => {
  test.each([
    ['after a pause', () => advanceTime(AUTOSAVE_DELAY_MS)],
    ['on Close', () => pressButton('Close')],
    ['on leaving the app', services => setForeground(services, false)],
  ])('saves %s', async (_trigger, triggerSave) => {
    const services = await renderNewDraft('New glazes');

    await triggerSave(services);

    expect(readCollection(services, 'drafts')).toMatchObject([
      {text: 'New glazes'},
    ]);
  });

  test('saves the platform tag', async () => {
    const services = await renderStoredDraft();

    await pressControl('checkbox', 'Instagram');
    await pressButton('Close');

    expect(readCollection(services, 'drafts')).toMatchObject([
      {platformId: 'instagram'},
    ]);
  });

  test('drops a blank new draft without a question', async () => {
    await renderNewDraft(' \n');

    await pressButton('Close');

    expect(screen.getByText('Write now, post later')).toBeVisible();
  });

  test('reports a failed write', async () => {
    const services = await renderNewDraft('New glazes');
    services.storage.failWrites();

    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(
      screen.getByText('Not saved', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });
});

describe('limits', () => {
  test('counts an emoji as one character', async () => {
    await renderNewDraft('🎨'.repeat(2200));

    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByText('2,200 / 2,200')).toBeVisible();
    expect(screen.getByText('Saved')).toBeVisible();
  });

  test('keeps text past the limit in the editor, with an error', async () => {
    await renderNewDraft('a'.repeat(2201));

    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(screen.getByLabelText('Caption')).toHaveDisplayValue(
      'a'.repeat(2201),
    );
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Shorten it to 2,200 characters to save it.',
    );
  });

  test('asks before it discards text past the limit', async () => {
    await renderNewDraft('a'.repeat(2201));

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks before it discards draft 201', async () => {
    const drafts = createRange(1, 200).map(index =>
      buildDraft({id: `draft-${index}`}),
    );
    await renderNewDraft('One more', {drafts});

    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  const checkIns = [buildCheckIn({draftId: 'draft-1'})];

  test('does not save a pending edit afterwards', async () => {
    const services = await renderStoredDraft();
    await enterText('Caption', 'Edited');

    await pressButton('Delete draft');
    await advanceTime(AUTOSAVE_DELAY_MS);

    expect(readCollection(services, 'drafts')).toEqual([]);
  });

  test('unlinks the check-ins', async () => {
    const services = await renderStoredDraft({checkIns});

    await pressButton('Delete draft');

    expect(readCollection(services, 'checkIns')).toMatchObject([
      {draftId: null},
    ]);
  });

  test('restores the latest text and the links on Undo', async () => {
    const services = await renderStoredDraft({checkIns});
    await enterText('Caption', 'Edited');

    await pressButton('Delete draft');
    await pressButton('Undo');

    expect(readCollection(services, 'drafts')).toMatchObject([
      {text: 'Edited'},
    ]);
    expect(readCollection(services, 'checkIns')).toEqual(checkIns);
  });
});

test('copies the text', async () => {
  const {sharing} = await renderStoredDraft();

  await pressButton('Copy');

  expect(sharing.clipboardText).toBe('Market day');
});

test('shares the text', async () => {
  const {sharing} = await renderStoredDraft();

  await pressButton('Share');

  expect(sharing.sharedTexts).toEqual(['Market day']);
});
