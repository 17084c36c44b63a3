import fc from 'fast-check';
import {describeInTimeZones} from '../../../test/timeZones';
import {listCheckInPresets} from './presets';

test.each([
  ['01:30', ['inAnHour', 'thisMorning', 'thisAfternoon', 'thisEvening']],
  ['10:00', ['inAnHour', 'thisAfternoon', 'thisEvening', 'tomorrowMorning']],
  [
    '18:00',
    ['inAnHour', 'tomorrowMorning', 'tomorrowAfternoon', 'tomorrowEvening'],
  ],
])('offers presets that fit %s', (time, expected) => {
  const presets = listCheckInPresets(new Date(`2027-01-11T${time}`));

  expect(presets.map(({name}) => name)).toEqual(expected);
});

test('rounds "In an hour" to 5 minutes', () => {
  const [{at}] = listCheckInPresets(new Date('2027-01-11T10:03:20'));

  expect(at).toEqual(new Date('2027-01-11T11:05'));
});

describeInTimeZones(() => {
  test('offers four future times at any instant', () => {
    const instants = fc.date({
      min: new Date('2027-01-01'),
      max: new Date('2028-01-01'),
      noInvalidDate: true,
    });

    fc.assert(
      fc.property(instants, now => {
        expect(listCheckInPresets(now).filter(({at}) => at > now)).toHaveLength(
          4,
        );
      }),
      {seed: 1},
    );
  });
});
