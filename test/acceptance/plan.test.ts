import {createFakeServices} from '../createFakeServices';
import {
  grantNotifications,
  renderPlan,
  selectCheckInTime,
} from '../planActions';
import {advanceTime, pressButton} from '../renderApp';

async function createCheckIn(hours, minutes) {
  await pressButton('New check-in');
  await selectCheckInTime(hours, minutes);
  await pressButton('Save check-in');
}

test('acceptance 10: a deleted check-in does not fire, and a re-created one fires at its time', async () => {
  const {reminders} = await renderPlan(
    grantNotifications(createFakeServices()),
  );

  await createCheckIn(10, 2);
  await pressButton(/^10:02/);
  await pressButton('Delete check-in');
  await advanceTime(120_000);
  expect(reminders.fireDueReminders()).toEqual([]);

  await createCheckIn(10, 4);
  await advanceTime(120_000);
  expect(reminders.fireDueReminders()).toMatchObject([
    {dueAtMs: new Date(2027, 0, 11, 10, 4).getTime()},
  ]);
});
