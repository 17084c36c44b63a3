import fc from 'fast-check';
import {buildCustomRule, buildRoutine} from '../../../test/builders';
import {routineArbitrary} from '../../../test/routineArbitrary';
import {routineSchema} from '../../types/routine';
import {isRoutineActive} from '../routines/schedule';
import {getImmediateValue, isLoosening} from './immediateValue';

const PARAMETERS = {seed: 20270111, numRuns: 500};

function buildChange(kind, value) {
  return {kind, recordId: 'record-1', value};
}

describe('a sleep routine on Monday and Tuesday, 09:00 to 12:00', () => {
  const current = buildRoutine({
    kind: 'sleep',
    weekdays: [1, 2],
    platformIds: ['instagram', 'youtube'],
    protectedAppIds: ['com.example.chess'],
  });
  const buildEdit = fields => buildChange('routine', {...current, ...fields});

  test.each([
    {startTime: '09:01'},
    {endTime: '11:59'},
    {weekdays: [1]},
    {platformIds: ['youtube']},
    {protectedAppIds: []},
    {kind: 'focus'},
    {enabled: false},
  ])('is loosened by %j', fields => {
    expect(isLoosening(buildEdit(fields), current)).toBe(true);
  });

  test.each([
    {name: 'Studio'},
    {startTime: '08:00'},
    {endTime: '01:00'},
    {weekdays: [0, 1, 2]},
    {weekdays: [0, 1], startTime: '23:00'},
    {platformIds: ['x', 'youtube', 'instagram']},
  ])('is not loosened by %j', fields => {
    expect(isLoosening(buildEdit(fields), current)).toBe(false);
  });

  test.each([
    [
      'the later end of a moved window',
      {startTime: '10:00', endTime: '13:00'},
      {startTime: '09:00', endTime: '13:00'},
    ],
    [
      'an added weekday but not a removed one',
      {weekdays: [2, 3]},
      {weekdays: [2, 3, 1]},
    ],
    [
      'an added platform but not a removed one',
      {platformIds: ['x']},
      {platformIds: ['x', 'instagram', 'youtube']},
    ],
    [
      'a new name but not an earlier end',
      {name: 'Studio', endTime: '10:00'},
      {name: 'Studio', endTime: '12:00'},
    ],
  ])('takes %s at once', (_, fields, expected) => {
    expect(getImmediateValue(buildEdit(fields), current)).toMatchObject(
      expected,
    );
  });

  test.each([
    [
      'a separate window',
      {weekdays: [3], startTime: '14:00', endTime: '16:00'},
    ],
    [
      'a window that would complete 24 hours',
      {startTime: '12:00', endTime: '09:00'},
    ],
  ])('keeps its schedule until %s applies', (_, fields) => {
    expect(getImmediateValue(buildEdit(fields), current)).toMatchObject({
      weekdays: [1, 2],
      startTime: '09:00',
      endTime: '12:00',
    });
  });
});

describe('the immediate part of any routine edit', () => {
  test('is a valid routine', () => {
    fc.assert(
      fc.property(routineArbitrary, routineArbitrary, (current, requested) => {
        const routine = getImmediateValue(
          buildChange('routine', requested),
          current,
        );

        expect(routineSchema.safeParse(routine).success).toBe(true);
      }),
      PARAMETERS,
    );
  });

  test('is active whenever the routine was before', () => {
    const nowArbitrary = fc
      .nat(7 * 24 * 60)
      .map(minutes => new Date(2027, 0, 10, 0, minutes));
    fc.assert(
      fc.property(
        routineArbitrary,
        routineArbitrary,
        nowArbitrary,
        (current, requested, now) => {
          fc.pre(isRoutineActive(current, now));

          const routine = getImmediateValue(
            buildChange('routine', requested),
            current,
          );

          expect(isRoutineActive(routine, now)).toBe(true);
        },
      ),
      PARAMETERS,
    );
  });
});

describe('a custom rule for /feed/history', () => {
  test.each([
    [{pattern: '/feed'}, false],
    [{pattern: '/fee'}, true],
    [{pattern: '/feed/history/music'}, true],
    [{platformId: 'reddit'}, true],
    [{kind: 'cssSelector'}, true],
    [{enabled: false}, true],
  ])('is loosened by %j: %s', (fields, expected) => {
    const change = buildChange('customRule', buildCustomRule(fields));

    expect(isLoosening(change, buildCustomRule())).toBe(expected);
  });

  test('is loosened by deletion', () => {
    expect(
      isLoosening(buildChange('customRule', null), buildCustomRule()),
    ).toBe(true);
  });

  test('is not loosened by deletion while it is disabled', () => {
    expect(
      isLoosening(
        buildChange('customRule', null),
        buildCustomRule({enabled: false}),
      ),
    ).toBe(false);
  });
});

test.each([
  [{enabled: true, dailyLimitMin: 15}, false],
  [{enabled: true, dailyLimitMin: 45}, true],
  [{enabled: false, dailyLimitMin: 30}, true],
  [null, true],
])(
  'a protected app with 30 minutes is loosened by %j: %s',
  (value, expected) => {
    const current = {enabled: true, dailyLimitMin: 30};

    expect(isLoosening(buildChange('protectedApp', value), current)).toBe(
      expected,
    );
  },
);

test('caps a longer default session at the daily limit that is still in effect', () => {
  const change = buildChange('platformLimits', {
    dailyLimitMin: 60,
    defaultSessionMin: 45,
  });

  const limits = getImmediateValue(change, {
    dailyLimitMin: 30,
    defaultSessionMin: 10,
  });

  expect(limits).toEqual({dailyLimitMin: 30, defaultSessionMin: 30});
});
