import {buildCheckIn, NOW, TODAY} from '../../../test/builders';
import {createCheckInForm, parseCheckInForm} from './checkInForm';

function parseForm(overrides, original) {
  const form = {
    date: TODAY,
    time: '18:30',
    repeat: 'none',
    note: '',
    draftId: null,
    ...overrides,
  };
  return parseCheckInForm(form, {
    id: 'check-in-1',
    original,
    drafts: [],
    now: NOW,
  });
}

test('refuses the current minute', () => {
  expect(parseForm({time: '10:00'}).errors).toEqual(['timeNotInFuture']);
});

test('starts a repeat whose time has passed at its next occurrence', () => {
  const {checkIn} = parseForm({time: '08:00', repeat: 'daily'});

  expect(new Date(checkIn.at)).toEqual(new Date('2027-01-12T08:00'));
});

test('accepts a new note on an overdue check-in', () => {
  const original = buildCheckIn({
    at: new Date('2027-01-11T08:00').toISOString(),
  });

  const {checkIn} = parseForm({time: '08:00', note: 'Reply'}, original);

  expect(checkIn).toEqual({...original, note: 'Reply'});
});

test('reopens a done check-in that gets a new time', () => {
  const {checkIn} = parseForm({time: '20:00'}, buildCheckIn({done: true}));

  expect(checkIn.done).toBe(false);
});

test('stores a blank note as null', () => {
  expect(parseForm({note: ' \r\n'}).checkIn.note).toBeNull();
});

test.each([
  [200, []],
  [201, ['noteTooLong']],
])('counts a note of %i emoji in code points', (length, expected) => {
  expect(parseForm({note: '🎨'.repeat(length)}).errors).toEqual(expected);
});

test('drops the link to a deleted draft', () => {
  expect(parseForm({draftId: 'deleted'}).checkIn.draftId).toBeNull();
});

test('defaults to tomorrow in the last hour of the day', () => {
  const form = createCheckInForm({date: TODAY}, new Date('2027-01-11T23:30'));

  expect(form).toMatchObject({date: '2027-01-12', time: '00:30'});
});
