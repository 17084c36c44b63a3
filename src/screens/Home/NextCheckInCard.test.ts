import {screen} from '@testing-library/react-native';
import {buildCheckIn} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {advanceTime, pressButton, renderApp} from '../../../test/renderApp';
import {MINUTE_MS} from '../../../test/sessionActions';

test('opens the next check-in', async () => {
  await renderApp(
    createFakeServices({checkIns: [buildCheckIn({note: 'Reply'})]}),
  );

  await pressButton('Next check-in at 6:30 PM');

  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Reply');
});

test('becomes overdue without a tap', async () => {
  const at = new Date(2027, 0, 11, 10, 1).toISOString();
  await renderApp(createFakeServices({checkIns: [buildCheckIn({at})]}));

  await advanceTime(MINUTE_MS);

  expect(screen.getByText('Check-in was due at 10:01 AM')).toBeVisible();
});

describe('without a check-in', () => {
  test('plans one from a preset', async () => {
    await renderApp();

    await pressButton(/^No check-in planned/);
    await pressButton(/^This evening/);

    expect(screen.getByText('Next check-in at 7:00 PM')).toBeVisible();
  });

  test('leads to the full editor', async () => {
    await renderApp();

    await pressButton(/^No check-in planned/);
    await pressButton('Pick another time');

    expect(screen.getByRole('heading', {name: 'New check-in'})).toBeVisible();
  });
});
