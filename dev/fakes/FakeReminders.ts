import {addDays} from 'date-fns/addDays';
import {set} from 'date-fns/set';
import type {
  PermissionStatus,
  Reminders,
  ReminderText,
} from '../../src/lib/services/reminders';
import type {Clock, Unsubscribe} from '../../src/lib/services/system';
import type {Repeat} from '../../src/types/identifiers';
import {Emitter, LaunchEmitter} from './Emitter';

export interface FakeReminder {
  id: string;
  text: ReminderText;
  repeat: Repeat;
  /** Epoch milliseconds at which the reminder is, or was, due. */
  dueAtMs: number;
}

export type RemindersCall =
  | {
      method: 'schedule';
      at: Date;
      text: ReminderText;
      repeat: Repeat;
      id: string;
    }
  | {method: 'cancel'; id: string}
  | {method: 'cancelAll' | 'requestPermission' | 'openExactAlarmSettings'};

interface RemindersState {
  permissionStatus: PermissionStatus;
  /** The user's answer to the prompt, which appears only while `undetermined`. */
  promptResult: 'granted' | 'denied';
  canScheduleExactAlarms: boolean;
  scheduled: FakeReminder[];
  /** The notification center. */
  delivered: FakeReminder[];
}

/** Like the operating system, ignores the date of `at` for a repeating reminder. */
function getNextDueMs(at: Date, repeat: Repeat, now: Date): number {
  if (repeat === 'none') {
    return at.getTime();
  }
  for (let dayOffset = 0; ; dayOffset += 1) {
    const candidate = set(addDays(now, dayOffset), {
      hours: at.getHours(),
      minutes: at.getMinutes(),
      seconds: 0,
      milliseconds: 0,
    });
    const isRepeatDay =
      repeat === 'daily' || candidate.getDay() === at.getDay();
    if (isRepeatDay && candidate > now) {
      return candidate.getTime();
    }
  }
}

function omitReminder(reminders: FakeReminder[], id: string): FakeReminder[] {
  return reminders.filter(reminder => reminder.id !== id);
}

export class FakeReminders implements Reminders {
  readonly state: RemindersState = {
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    canScheduleExactAlarms: true,
    scheduled: [],
    delivered: [],
  };
  readonly calls: RemindersCall[] = [];
  readonly settingsRequests = new Emitter();
  channelName: string | null = null;
  private readonly clock: Clock;
  private readonly taps = new LaunchEmitter<string>();

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async schedule(
    at: Date,
    text: ReminderText,
    repeat: Repeat,
    id: string,
  ): Promise<string> {
    this.calls.push({method: 'schedule', at, text, repeat, id});
    const dueAtMs = getNextDueMs(at, repeat, this.clock.getNow());
    this.state.scheduled = [
      ...omitReminder(this.state.scheduled, id),
      {id, text, repeat, dueAtMs},
    ];
    return id;
  }

  async cancel(id: string): Promise<void> {
    this.calls.push({method: 'cancel', id});
    this.state.scheduled = omitReminder(this.state.scheduled, id);
  }

  async cancelAll(): Promise<void> {
    this.calls.push({method: 'cancelAll'});
    this.state.scheduled = [];
    this.state.delivered = [];
  }

  async getScheduledIds(): Promise<string[]> {
    return this.state.scheduled.map(reminder => reminder.id);
  }

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.state.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    this.calls.push({method: 'requestPermission'});
    if (this.state.permissionStatus === 'undetermined') {
      this.state.permissionStatus = this.state.promptResult;
    }
    return this.state.permissionStatus;
  }

  async setChannelName(name: string): Promise<void> {
    this.channelName = name;
  }

  canScheduleExactAlarms(): boolean {
    return this.state.canScheduleExactAlarms;
  }

  openExactAlarmSettings(): void {
    this.calls.push({method: 'openExactAlarmSettings'});
    this.settingsRequests.emit();
  }

  subscribeToTaps(listener: (id: string) => void): Unsubscribe {
    return this.taps.subscribe(listener);
  }

  setPermissionStatus(status: PermissionStatus): void {
    this.state.permissionStatus = status;
  }

  setPromptResult(result: RemindersState['promptResult']): void {
    this.state.promptResult = result;
  }

  setExactAlarmsAllowed(isAllowed: boolean): void {
    this.state.canScheduleExactAlarms = isAllowed;
  }

  /** Returns the reminders that were delivered: none without permission. */
  fireDueReminders(): FakeReminder[] {
    const nowMs = this.clock.getNow().getTime();
    const due = this.state.scheduled.filter(({dueAtMs}) => dueAtMs <= nowMs);
    due.forEach(({id}) => this.fireReminder(id));
    return this.state.permissionStatus === 'granted' ? due : [];
  }

  /** Fires a scheduled reminder whether or not it is due. */
  fireReminder(id: string): void {
    const {state} = this;
    const reminder = state.scheduled.find(scheduled => scheduled.id === id);
    if (!reminder) {
      throw new Error(`no reminder is scheduled with id=${id}`);
    }
    state.scheduled = omitReminder(state.scheduled, id);
    if (reminder.repeat !== 'none') {
      const dueAt = new Date(reminder.dueAtMs);
      const dueAtMs = getNextDueMs(dueAt, reminder.repeat, this.clock.getNow());
      state.scheduled.push({...reminder, dueAtMs});
    }
    if (state.permissionStatus === 'granted') {
      state.delivered = [...omitReminder(state.delivered, id), reminder];
    }
  }

  /** A tap before the app subscribes simulates a cold start. */
  tapReminder(id: string): void {
    this.dismissReminder(id);
    this.taps.emit(id);
  }

  dismissReminder(id: string): void {
    this.state.delivered = omitReminder(this.state.delivered, id);
  }
}
