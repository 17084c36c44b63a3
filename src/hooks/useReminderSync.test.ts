import {screen} from '@testing-library/react-native';
import {buildCheckIn, NOW} from '../../test/builders';
import {createFakeServices} from '../../test/createFakeServices';
import {
  getScheduledTimes,
  grantNotifications,
  renderPlan,
} from '../../test/planActions';
import {
  enterText,
  pressButton,
  pressControl,
  renderApp,
  runAction,
} from '../../test/renderApp';
import {renderSettingsRow} from '../../test/renderSettingsRow';
import {setForeground} from '../../test/sessionActions';

function createServices(overrides = {}) {
  return grantNotifications(
    createFakeServices({
      checkIns: [buildCheckIn({note: 'Reply', ...overrides})],
    }),
  );
}

async function returnAt(services, now) {
  await setForeground(services, false);
  services.clock.setNow(now);
  await setForeground(services, true);
}

describe('reconciliation', () => {
  test('schedules the stored check-ins at launch', async () => {
    const {reminders} = await renderApp(createServices());

    expect(reminders.state.scheduled).toMatchObject([
      {text: {title: 'Time for your check-in', body: 'Reply'}},
    ]);
  });

  test('cancels a reminder that has no check-in', async () => {
    const services = createFakeServices();
    await services.reminders.schedule(
      NOW,
      {title: 'Stale', body: ''},
      'daily',
      'deleted@daily',
    );

    await renderApp(services);

    expect(getScheduledTimes(services)).toEqual([]);
  });

  test('switches to a repeating trigger once the start date is near', async () => {
    const at = new Date(2027, 0, 20, 18, 30).toISOString();
    const services = await renderApp(createServices({at, repeat: 'daily'}));

    await returnAt(services, new Date(2027, 0, 20, 9));

    expect(services.reminders.state.scheduled).toMatchObject([
      {repeat: 'daily'},
    ]);
  });

  test('schedules on return once notifications are allowed in the settings', async () => {
    const services = createServices();
    services.reminders.setPermissionStatus('denied');
    await renderApp(services);

    await returnAt(grantNotifications(services), NOW);

    expect(getScheduledTimes(services)).toEqual([
      new Date(2027, 0, 11, 18, 30),
    ]);
  });

  test('keeps a reminder that the system is late to deliver', async () => {
    const services = await renderApp(createServices());

    await returnAt(services, new Date(2027, 0, 11, 18, 35));

    expect(services.reminders.fireDueReminders()).toHaveLength(1);
  });

  test('schedules again when the language changes', async () => {
    const {reminders} = await renderSettingsRow(/^Language/, createServices());
    const schedule = jest.spyOn(reminders, 'schedule');

    await pressControl('radio', /한국어/);

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  test('reports a failure to schedule', async () => {
    const services = createServices();
    jest
      .spyOn(services.reminders, 'schedule')
      .mockRejectedValue(new Error('scheduling failed'));

    await renderApp(services);

    expect(screen.getByText(/^Reminders couldn’t be set/)).toBeOnTheScreen();
  });
});

describe('a tap', () => {
  test('opens its check-in from a cold start', async () => {
    const services = createServices({repeat: 'daily'});
    services.reminders.tapReminder('check-in-1@daily');

    await renderApp(services);

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Reply',
    );
  });

  test('keeps the unsaved note of another check-in', async () => {
    const {reminders} = await renderPlan(createServices({repeat: 'daily'}));
    await pressButton('New check-in');
    await enterText('Note (optional)', 'Unsaved');

    await runAction(() => reminders.tapReminder('check-in-1@daily'));
    await pressButton('Close');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue(
      'Unsaved',
    );
  });

  test('says when its check-in was deleted', async () => {
    const {reminders} = await renderApp();

    await runAction(() => reminders.tapReminder('deleted@daily'));

    expect(screen.getByText('That check-in was deleted.')).toBeOnTheScreen();
  });
});
