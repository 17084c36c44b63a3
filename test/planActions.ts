import {createFakeServices, type FakeServices} from './createFakeServices';
import {
  pressButton,
  pressControl,
  renderApp,
  selectPickerValue,
} from './renderApp';

export async function renderPlan(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  await renderApp(services);
  await pressControl('tab', 'Plan');
  return services;
}

export async function renderDrafts(
  services: FakeServices = createFakeServices(),
): Promise<FakeServices> {
  await renderPlan(services);
  await pressControl('radio', 'Drafts');
  return services;
}

/** Starts and ends in the check-in editor. */
export async function selectCheckInTime(
  hours: number,
  minutes: number,
): Promise<void> {
  await pressButton(/^Time:/);
  await selectPickerValue('Hour', hours);
  await selectPickerValue('Minute', minutes);
  await pressButton('Done');
}

export function grantNotifications(services: FakeServices): FakeServices {
  services.reminders.setPermissionStatus('granted');
  return services;
}

export function getScheduledTimes({reminders}: FakeServices): Date[] {
  return reminders.state.scheduled.map(({dueAtMs}) => new Date(dueAtMs));
}
