import {screen} from '@testing-library/react-native';
import {buildCheckIn, buildDraft} from '../../../test/builders';
import {
  createFakeServices,
  readCollection,
} from '../../../test/createFakeServices';
import {
  getScheduledTimes,
  grantNotifications,
  renderDrafts,
  renderPlan,
} from '../../../test/planActions';
import {pressButton, pressControl} from '../../../test/renderApp';
import {setForeground} from '../../../test/sessionActions';
import {createRange} from '../../lib/arrays';

function renderCheckIns(checkIns, data = {}) {
  return renderPlan(
    grantNotifications(createFakeServices({checkIns, ...data})),
  );
}

describe('check-ins', () => {
  test('leads from the empty state to the editor', async () => {
    await renderPlan();

    await pressButton('Plan your next check-in');

    expect(screen.getByRole('heading', {name: 'New check-in'})).toBeVisible();
  });

  test('lists a weekly check-in on its days of the next month', async () => {
    await renderCheckIns([buildCheckIn({note: 'Reply', repeat: 'weekly'})]);

    await pressButton('Next month');
    await pressControl('radio', 'Monday, February 8, has check-ins');

    expect(screen.getByRole('heading', {name: 'Mon, Feb 8'})).toBeVisible();
    expect(screen.getByText('Reply')).toBeVisible();
  });

  test('starts the week on the first weekday of the device', async () => {
    const services = createFakeServices({checkIns: [buildCheckIn()]});
    services.device.setLocale({firstWeekday: 1});

    await renderPlan(services);

    const names = screen.getAllByText(/^[MTWFS]$/, {
      includeHiddenElements: true,
    });
    expect(names.map(name => name.props.children).join('')).toBe('MTWTFSS');
  });

  test('prefills the editor with the selected day', async () => {
    await renderCheckIns([buildCheckIn()]);

    await pressControl('radio', 'Friday, January 15');
    await pressButton('New check-in');

    expect(screen.getByLabelText('Date: Friday, January 15')).toBeVisible();
  });

  test('lists a missed check-in under today', async () => {
    await renderCheckIns([
      buildCheckIn({at: new Date(2027, 0, 10, 9).toISOString()}),
    ]);

    expect(screen.getByText('Overdue · Yesterday')).toBeVisible();
  });

  test('cancels the reminder of a check-in that is marked done', async () => {
    const services = await renderCheckIns([buildCheckIn({note: 'Reply'})]);

    await pressControl('checkbox', 'Done: Reply');

    expect(getScheduledTimes(services)).toEqual([]);
  });

  test('advances a repeating check-in that is marked done', async () => {
    await renderCheckIns([buildCheckIn({note: 'Reply', repeat: 'daily'})]);

    await pressControl('checkbox', 'Done: Reply');
    await pressControl('tab', 'Home');

    expect(screen.getByText('Next check-in at 6:30 PM tomorrow')).toBeVisible();
  });

  test('clears only the finished check-ins', async () => {
    const services = await renderCheckIns([
      buildCheckIn({id: 'pending'}),
      buildCheckIn({id: 'finished', done: true}),
    ]);

    await pressButton('Clear finished (1)');

    expect(readCollection(services, 'checkIns')).toMatchObject([
      {id: 'pending'},
    ]);
  });
});

describe('reminder warning', () => {
  const createServices = () => createFakeServices({checkIns: [buildCheckIn()]});

  test('leads to the system settings when notifications are denied', async () => {
    const services = createServices();
    services.reminders.setPermissionStatus('denied');
    await renderPlan(services);

    await pressButton(/^Reminders are off/);

    expect(services.links.appSettingsOpenCount).toBe(1);
  });

  test('schedules the reminders once its prompt is accepted', async () => {
    const services = await renderPlan(createServices());

    await pressButton(/^Reminders are off/);

    expect(getScheduledTimes(services)).toEqual([
      new Date(2027, 0, 11, 18, 30),
    ]);
  });

  test('disappears on return once exact alarms are allowed', async () => {
    const services = grantNotifications(createServices());
    services.reminders.setExactAlarmsAllowed(false);
    await renderPlan(services);

    await pressButton(/^Reminders may be late/);
    await setForeground(services, false);
    services.reminders.setExactAlarmsAllowed(true);
    await setForeground(services, true);

    expect(screen.queryByText('Reminders may be late')).toBeNull();
  });
});

describe('drafts', () => {
  test('lists the most recently edited first', async () => {
    const drafts = [
      buildDraft({
        id: 'old',
        text: 'Old text',
        updatedAt: '2027-01-01T10:00:00.000Z',
      }),
      buildDraft({id: 'new', text: 'New text'}),
    ];

    await renderDrafts(createFakeServices({drafts}));

    expect(screen.getAllByText(/ text$/)[0]).toHaveTextContent('New text');
  });

  test('renders only the first rows of 200', async () => {
    const drafts = createRange(1, 200).map(index =>
      buildDraft({id: `draft-${index}`}),
    );

    await renderDrafts(createFakeServices({drafts}));

    expect(screen.getAllByText('Market day')).toHaveLength(10);
  });
});
