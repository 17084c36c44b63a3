import {screen} from '@testing-library/react-native';
import {ScrollView} from 'react-native';
import {buildCheckIn, buildDraft} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  getScheduledTimes,
  grantNotifications,
  renderPlan,
  selectCheckInTime,
} from '../../../test/planActions';
import {enterText, pressButton, pressControl} from '../../../test/renderApp';
import {createRange} from '../../lib/arrays';

async function renderNewCheckIn(services = createFakeServices()) {
  await renderPlan(services);
  await pressButton('New check-in');
  return services;
}

async function renderStoredCheckIn(overrides = {}, data = {}) {
  const checkIns = [buildCheckIn({note: 'Reply', ...overrides})];
  const services = await renderPlan(
    grantNotifications(createFakeServices({checkIns, ...data})),
  );
  await pressButton(/Reply/);
  return services;
}

test('saves the date, time, repeat, note and linked draft', async () => {
  const services = await renderNewCheckIn(
    createFakeServices({drafts: [buildDraft()]}),
  );

  await pressButton(/^Date:/);
  await pressControl('radio', 'Friday, January 15');
  await selectCheckInTime(19, 45);
  await pressControl('radio', 'Weekly');
  await enterText('Note (optional)', ' Post it ');
  await pressButton(/^Link a draft/);
  await pressButton('Market day');
  await pressButton('Save check-in');

  expect(readCollection(services, 'checkIns')).toMatchObject([
    {
      at: new Date(2027, 0, 15, 19, 45).toISOString(),
      repeat: 'weekly',
      note: 'Post it',
      draftId: 'draft-1',
    },
  ]);
});

test('schedules the first reminder once the permission is granted', async () => {
  const services = await renderNewCheckIn();

  await pressButton('Save check-in');

  expect(getScheduledTimes(services)).toEqual([new Date(2027, 0, 11, 11, 0)]);
});

test('saves with a warning when the permission is denied', async () => {
  const services = await renderNewCheckIn();
  services.reminders.setPromptResult('denied');

  await pressButton('Save check-in');

  expect(readCollection(services, 'checkIns')).toHaveLength(1);
  expect(
    screen.getByText('Saved, but notifications are off.'),
  ).toBeOnTheScreen();
});

test('refuses a time in the past', async () => {
  const services = await renderNewCheckIn();

  await selectCheckInTime(9, 0);
  await pressButton('Save check-in');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That time has passed. Choose a later one.',
  );
  expect(readCollection(services, 'checkIns')).toEqual([]);
});

test('scrolls to the error when saving is refused', async () => {
  await renderNewCheckIn();
  await selectCheckInTime(9, 0);
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressButton('Save check-in');

  expect(scrollTo).toHaveBeenCalledTimes(1);
});

test('names the limit of a note that is too long', async () => {
  await renderNewCheckIn();

  await enterText('Note (optional)', 'a'.repeat(201));
  await pressButton('Save check-in');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Use at most 200 characters.',
  );
});

test('refuses check-in 201', async () => {
  const checkIns = createRange(1, 200).map(index =>
    buildCheckIn({id: `check-in-${index}`}),
  );

  await renderNewCheckIn(createFakeServices({checkIns}));

  expect(screen.getByText('You have 200 check-ins')).toBeVisible();
  expect(screen.getByRole('button', {name: 'Save check-in'})).toBeDisabled();
});

test('asks before it discards a typed note', async () => {
  await renderNewCheckIn();

  await enterText('Note (optional)', 'Reply');
  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('finds a draft beyond the first rows by search', async () => {
  const drafts = createRange(1, 20).map(index =>
    buildDraft({id: `draft-${index}`, text: `Caption ${index}`}),
  );
  await renderNewCheckIn(createFakeServices({drafts}));

  await pressButton(/^Link a draft/);
  await enterText('Search drafts', 'caption 20');

  expect(screen.getByRole('button', {name: 'Caption 20'})).toBeOnTheScreen();
});

test('reschedules the reminder of an edited check-in', async () => {
  const services = await renderStoredCheckIn();

  await selectCheckInTime(20, 15);
  await pressButton('Save check-in');

  expect(getScheduledTimes(services)).toEqual([new Date(2027, 0, 11, 20, 15)]);
});

test('restores a deleted check-in on Undo', async () => {
  const services = await renderStoredCheckIn();

  await pressButton('Delete check-in');
  await pressButton('Undo');

  expect(readCollection(services, 'checkIns')).toMatchObject([{note: 'Reply'}]);
});

test('marks an overdue check-in done', async () => {
  const services = await renderStoredCheckIn({
    at: new Date(2027, 0, 11, 9).toISOString(),
  });

  await pressButton(/Mark as done/);

  expect(readCollection(services, 'checkIns')).toMatchObject([{done: true}]);
});

test('opens the linked draft', async () => {
  await renderStoredCheckIn({draftId: 'draft-1'}, {drafts: [buildDraft()]});

  await pressButton(/Open linked draft/);

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Market day');
});
