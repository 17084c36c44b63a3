import {
  buildProtectedApp,
  buildRoutine,
  buildSettings,
} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {addProtectedApp} from './addProtectedApp';
import {applyDueChanges, submitChange} from './changes';
import {loadStores} from './loadStores';

const MORNING = new Date('2027-01-11T10:00:00Z');
const EVENING = new Date('2027-01-11T20:00:00Z');
const NEXT_MORNING = new Date('2027-01-12T10:00:00Z');

function loadStrictStores(data = {}) {
  return loadStores(
    createFakeServices({settings: buildSettings({strictMode: true}), ...data}),
  );
}

/** YouTube's stored limit is 30 minutes. */
function buildLimitChange(dailyLimitMin, recordId = 'youtube') {
  return {
    kind: 'platformLimits',
    recordId,
    value: {dailyLimitMin, defaultSessionMin: 10},
  };
}

function buildRoutineChange(value) {
  return {kind: 'routine', recordId: 'routine-1', value};
}

test('rounds the 24-hour delay up to a full minute', async () => {
  const stores = await loadStrictStores();

  submitChange(stores, buildLimitChange(60), new Date('2027-01-11T10:00:20Z'));

  expect(stores.pendingChanges.getValue()).toMatchObject([
    {appliesAt: '2027-01-12T10:01:00.000Z'},
  ]);
});

test.each([
  ['a looser edit restarts the delay', 90, '2027-01-12T20:00:00.000Z'],
  ['the same edit keeps the delay', 60, '2027-01-12T10:00:00.000Z'],
  ['a smaller raise keeps the delay', 45, '2027-01-12T10:00:00.000Z'],
])(
  'while a raise to 60 minutes is pending, %s',
  async (_, dailyLimitMin, appliesAt) => {
    const stores = await loadStrictStores();
    submitChange(stores, buildLimitChange(60), MORNING);

    submitChange(stores, buildLimitChange(dailyLimitMin), EVENING);

    expect(stores.pendingChanges.getValue()).toMatchObject([
      {appliesAt, value: {dailyLimitMin}},
    ]);
  },
);

test('a pending raise does not undo a newer reduction', async () => {
  const stores = await loadStrictStores();
  submitChange(stores, buildLimitChange(60), MORNING);
  submitChange(stores, buildLimitChange(15), EVENING);

  applyDueChanges(stores, NEXT_MORNING);

  expect(stores.platforms.getValue()[0].dailyLimitMin).toBe(15);
});

test('a pending deletion does not undo a newer, longer routine', async () => {
  const stores = await loadStrictStores({routines: [buildRoutine()]});
  submitChange(stores, buildRoutineChange(null), MORNING);
  submitChange(
    stores,
    buildRoutineChange(buildRoutine({endTime: '13:00'})),
    EVENING,
  );

  applyDueChanges(stores, NEXT_MORNING);

  expect(stores.routines.getValue()).toMatchObject([{endTime: '13:00'}]);
});

test('a later change applies as soon as strict mode turns off', async () => {
  const stores = await loadStrictStores();
  submitChange(
    stores,
    {kind: 'strictMode', recordId: 'settings', value: false},
    MORNING,
  );
  submitChange(stores, buildLimitChange(60), EVENING);

  applyDueChanges(stores, NEXT_MORNING);

  expect(stores.platforms.getValue()[0].dailyLimitMin).toBe(60);
});

test('a pending limit keeps a newer order and removal', async () => {
  const stores = await loadStrictStores();
  submitChange(stores, buildLimitChange(60), MORNING);
  stores.platforms.updateValue(([youtube]) => [
    {...youtube, order: 5, enabled: false},
  ]);

  applyDueChanges(stores, NEXT_MORNING);

  expect(stores.platforms.getValue()).toMatchObject([
    {dailyLimitMin: 60, order: 5, enabled: false},
  ]);
});

test('a pending app limit keeps a newer grace period', async () => {
  const stores = await loadStrictStores({protectedApps: [buildProtectedApp()]});
  const value = {enabled: true, dailyLimitMin: 60};
  submitChange(
    stores,
    {kind: 'protectedApp', recordId: 'com.instagram.android', value},
    MORNING,
  );
  stores.protectedApps.updateValue(([app]) => [
    {...app, graceUntil: '2027-01-12T10:03:00.000Z'},
  ]);

  applyDueChanges(stores, NEXT_MORNING);

  expect(stores.protectedApps.getValue()).toMatchObject([
    {dailyLimitMin: 60, graceUntil: '2027-01-12T10:03:00.000Z'},
  ]);
});

test('a limit for a platform that was never added does not add it to Home', async () => {
  const stores = await loadStrictStores({platforms: []});

  submitChange(stores, buildLimitChange(15, 'tiktok'), MORNING);

  expect(stores.platforms.getValue()).toMatchObject([
    {id: 'tiktok', dailyLimitMin: 15, enabled: false},
  ]);
});

test('a new protected app joins only the routines that pause its platform', async () => {
  const stores = await loadStrictStores({
    routines: [
      buildRoutine({platformIds: ['instagram']}),
      buildRoutine({id: 'other', platformIds: ['youtube']}),
    ],
  });

  addProtectedApp(stores, buildProtectedApp());

  expect(stores.routines.getValue()).toMatchObject([
    {protectedAppIds: ['com.instagram.android']},
    {protectedAppIds: []},
  ]);
});

test('a pending routine edit keeps an app that was protected later', async () => {
  const stores = await loadStrictStores({routines: [buildRoutine()]});
  submitChange(
    stores,
    buildRoutineChange(buildRoutine({endTime: '11:00'})),
    MORNING,
  );
  addProtectedApp(stores, buildProtectedApp());

  applyDueChanges(stores, NEXT_MORNING);

  expect(stores.routines.getValue()).toMatchObject([
    {endTime: '11:00', protectedAppIds: ['com.instagram.android']},
  ]);
});
