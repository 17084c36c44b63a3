import {PURPOSES} from '../../types/identifiers';
import {
  getPurposeOpensAt,
  isConfinedToMessages,
  isPausedByRoutine,
  isPurposeAllowed,
} from './purposeAccess';

const READY = {status: 'ready', remainingSeconds: 60, activeRoutine: null};
const AT_LIMIT = {...READY, status: 'limitReached', remainingSeconds: 0};
const IN_FOCUS = {
  ...READY,
  status: 'routineActive',
  activeRoutine: {kind: 'focus'},
};
const IN_SLEEP = {...IN_FOCUS, activeRoutine: {kind: 'sleep'}};

test.each([
  ['no purpose when ready', READY, []],
  ['only a timed browse at the limit', AT_LIMIT, ['timedBrowse']],
])('refuses %s', (_, access, expected) => {
  expect(
    PURPOSES.filter(purpose => !isPurposeAllowed(access, purpose)),
  ).toEqual(expected);
});

test.each([
  ['only Messages under a focus routine', IN_FOCUS, ['messages']],
  ['no purpose under a sleep routine', IN_SLEEP, []],
])('allows %s', (_, access, expected) => {
  expect(PURPOSES.filter(purpose => isPurposeAllowed(access, purpose))).toEqual(
    expected,
  );
});

test('does not report a reached limit as a routine', () => {
  expect(isPausedByRoutine(AT_LIMIT, 'timedBrowse')).toBe(false);
});

test.each([
  ['no purpose when ready', READY, []],
  ['Messages at the limit', AT_LIMIT, ['messages']],
  ['Messages under a focus routine', IN_FOCUS, ['messages']],
])('confines %s', (_, access, expected) => {
  expect(
    PURPOSES.filter(purpose => isConfinedToMessages(access, purpose)),
  ).toEqual(expected);
});

test.each([
  ['messages', '2027-01-11T11:00'],
  ['search', '2027-01-11T12:00'],
  ['timedBrowse', '2027-01-12T00:00'],
])(
  'opens %s at %s after sleep, focus and a reached limit',
  (purpose, expected) => {
    const access = {
      messagesOpenAt: new Date('2027-01-11T11:00'),
      routinesEndAt: new Date('2027-01-11T12:00'),
      opensAt: new Date('2027-01-12T00:00'),
    };

    expect(getPurposeOpensAt(access, purpose)).toEqual(new Date(expected));
  },
);
