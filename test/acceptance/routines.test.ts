import {screen} from '@testing-library/react-native';
import {buildEntitlement, buildRoutine} from '../builders';
import {createFakeServices} from '../createFakeServices';
import {advanceTime, pressButton, renderApp} from '../renderApp';

const NIGHT = {kind: 'sleep', startTime: '22:00', endTime: '06:00'};

function launchAt(localTime, routines) {
  const services = createFakeServices({
    routines,
    entitlement: buildEntitlement(),
  });
  return renderApp(services, new Date(localTime));
}

function getInstagramCard() {
  return screen.getByRole('button', {name: /^Instagram/});
}

test('acceptance 6: a focus routine shows Routine active and leaves only Messages', async () => {
  await launchAt('2027-01-11T10:00', [
    buildRoutine({
      kind: 'focus',
      weekdays: [1],
      startTime: '09:00',
      endTime: '12:00',
    }),
  ]);

  await pressButton(/^Instagram.*Routine active/);

  expect(screen.getByRole('radio', {disabled: false})).toHaveTextContent(
    /^Messages/,
  );
});

test('acceptance 7: a routine from 22:00 to 06:00 blocks its target at 01:00', async () => {
  await launchAt('2027-01-12T01:00', [
    buildRoutine({...NIGHT, weekdays: [0, 1, 2, 3, 4, 5, 6]}),
  ]);

  await pressButton(/^Instagram.*Routine active/);

  expect(screen.getAllByRole('radio', {disabled: true})).toHaveLength(7);
});

test.each([
  ['Saturday', 'Routine active', '2027-01-16T01:00'],
  ['Friday', 'Ready', '2027-01-15T01:00'],
])(
  'a Friday night routine at 01:00 on %s shows %s',
  async (_, expected, localTime) => {
    await launchAt(localTime, [buildRoutine({...NIGHT, weekdays: [5]})]);

    expect(getInstagramCard()).toHaveTextContent(expected, {exact: false});
  },
);

test('Home shows a routine as it starts, without a tap', async () => {
  await launchAt('2027-01-11T08:59', [buildRoutine({startTime: '09:00'})]);

  await advanceTime(60_000);

  expect(getInstagramCard()).toHaveTextContent(/Routine active/);
});

test('the picker shows the end of the last adjacent routine', async () => {
  await launchAt('2027-01-11T10:00', [
    buildRoutine({endTime: '12:00'}),
    buildRoutine({id: 'lunch', startTime: '12:00', endTime: '13:30'}),
  ]);

  await pressButton(/^Instagram/);

  expect(screen.getByRole('radio', {name: /^Search/})).toHaveTextContent(
    /Back at 1:30 PM/,
  );
});
