import {screen} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {buildRoutine} from '../../../test/builders';
import {readCollection} from '../../../test/createFakeServices';
import {openTab} from '../../../test/openTab';
import {
  enterText,
  pressButton,
  pressControl,
  selectPickerValue,
} from '../../../test/renderApp';

async function openNewRoutine() {
  const services = await openTab('Limits');
  await pressButton('New routine');
  return services;
}

async function openStoredRoutine(fields = {}) {
  const services = await openTab('Limits', {routines: [buildRoutine(fields)]});
  await pressButton(/^Deep work/);
  return services;
}

async function selectTime(buttonName, hour, minute) {
  await pressButton(buttonName);
  await selectPickerValue('Hour', hour);
  await selectPickerValue('Minute', minute);
  await pressButton('Done');
}

test('creates a routine', async () => {
  const services = await openNewRoutine();

  await pressControl('radio', 'Sleep');
  await enterText('Name', ' School nights ');
  await selectTime(/^From/, 21, 30);
  await pressControl('checkbox', 'Friday');
  await pressControl('checkbox', 'Saturday');
  await pressControl('checkbox', 'YouTube');
  await pressButton('Save routine');

  expect(readCollection(services, 'routines')).toMatchObject([
    {
      name: 'School nights',
      kind: 'sleep',
      weekdays: [0, 1, 2, 3, 4],
      startTime: '21:30',
      endTime: '06:00',
      platformIds: ['youtube'],
      enabled: true,
    },
  ]);
});

test('keeps a typed name when the kind changes', async () => {
  await openNewRoutine();
  await enterText('Name', 'Studio');

  await pressControl('radio', 'Sleep');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Studio');
});

test('shows an edited time in the list', async () => {
  await openStoredRoutine();

  await selectTime(/^Until/, 13, 15);
  await pressButton('Save routine');

  expect(screen.getByText('9:00 AM–1:15 PM')).toBeOnTheScreen();
});

test('leaves a routine switched off after an edit', async () => {
  const services = await openStoredRoutine({enabled: false});

  await enterText('Name', 'Studio');
  await pressButton('Save routine');

  expect(readCollection(services, 'routines')).toMatchObject([
    {name: 'Studio', enabled: false},
  ]);
});

test('deletes a routine after the confirmation', async () => {
  const services = await openStoredRoutine();

  await pressButton('Delete routine');
  await pressButton('Delete');

  expect(readCollection(services, 'routines')).toEqual([]);
});

test('asks before discarding a typed name', async () => {
  await openNewRoutine();
  await enterText('Name', 'Studio');

  await pressButton('Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('validation', () => {
  test('shows no error on an untouched form', async () => {
    await openNewRoutine();

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('stores nothing while the form is invalid', async () => {
    const services = await openNewRoutine();

    await pressButton('Save routine');

    expect(readCollection(services, 'routines')).toEqual([]);
  });

  test.each([
    ['Instagram', 'Choose at least one platform or app.'],
    ['Monday', 'Choose at least one day.'],
  ])('after clearing %s says: %s', async (checkboxName, expected) => {
    await openStoredRoutine();

    await pressControl('checkbox', checkboxName);
    await pressButton('Save routine');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test.each([
    ['only spaces', '  ', 'Give this routine a name.'],
    ['41 characters', 'a'.repeat(41), 'Use at most 40 characters.'],
  ])('rejects a name of %s', async (_, name, expected) => {
    await openStoredRoutine();

    await enterText('Name', name);
    await pressButton('Save routine');

    expect(screen.getByRole('alert')).toHaveTextContent(expected);
  });

  test('rejects an end time that equals the start time', async () => {
    await openStoredRoutine({startTime: '09:00'});

    await selectTime(/^Until/, 9, 0);

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Choose an end time that differs from the start.',
    );
  });

  test('closes the keyboard, which can cover the error', async () => {
    await openNewRoutine();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton('Save routine');

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('reports every invalid field at once', async () => {
    await openNewRoutine();
    await enterText('Name', '');
    await selectTime(/^Until/, 9, 0);

    await pressButton('Save routine');

    expect(screen.getAllByRole('alert')).toHaveLength(3);
  });
});
