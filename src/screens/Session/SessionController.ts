import {isSameMinute} from 'date-fns/isSameMinute';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {Access} from '../../lib/limits/access';
import type {Services} from '../../lib/services/services';
import {
  applyAccess,
  createCheckpoint,
  createRunningSession,
  extendSession,
  getEndReason,
  type RunningSession,
} from '../../lib/sessions/runningSession';
import {
  advanceTimer,
  countBlock,
  getElapsedSeconds,
  getMsUntilNextSecond,
  getRemainingSeconds,
  pauseTimer,
  resumeTimer,
  type ClockReading,
  type SessionTimer,
} from '../../lib/sessions/sessionTimer';
import {commitCheckpoint} from '../../lib/store/commitCheckpoint';
import {readAccess} from '../../lib/store/readAccess';
import type {Stores} from '../../lib/store/stores';
import type {EndReason, SessionRequest} from '../../types/session';

/** Leaves a second for the write, so that a killed process loses at most 5 seconds. */
const CHECKPOINT_INTERVAL_SECONDS = 4;

/**
 * Connects a RunningSession to the clock and the stores. The state lives
 * outside React, so that a tick renders only the components that show the time.
 */
export class SessionController {
  readonly state: StoreApi<RunningSession>;
  private lastCheckpoint: {now: Date; elapsedSeconds: number};
  private tickTimeout: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly request: SessionRequest,
    private readonly services: Services,
    private readonly stores: Stores,
  ) {
    const now = services.clock.getNow();
    const id = services.device.createUuid();
    this.lastCheckpoint = {now, elapsedSeconds: 0};
    this.state = createStore(() =>
      createRunningSession(id, request, this.readAccess(), now),
    );
  }

  resumeTimer(): void {
    this.updateTimer(resumeTimer);
    this.synchronizeStores();
    this.scheduleTick();
  }

  pauseTimer(): void {
    clearTimeout(this.tickTimeout);
    this.updateTimer(pauseTimer);
    this.synchronizeStores();
  }

  countBlock(): void {
    this.updateTimer((timer, {now}) => countBlock(timer, now));
    this.synchronizeStores();
  }

  extendSession(): void {
    this.state.setState(session => extendSession(session, this.readAccess()));
  }

  /** Call once, with the timer paused. */
  endSession(): void {
    const {clock, network} = this.services;
    this.saveCheckpoint(
      getEndReason(this.state.getState(), network.isOnline()),
    );
    commitCheckpoint(this.stores, clock.getNow());
  }

  private scheduleTick(): void {
    const {stopReason, timer} = this.state.getState();
    if (!stopReason) {
      this.tickTimeout = setTimeout(
        () => this.handleTick(),
        getMsUntilNextSecond(timer),
      );
    }
  }

  private handleTick(): void {
    this.updateTimer(advanceTimer);
    if (this.isCheckpointDue()) {
      this.synchronizeStores();
    }
    this.scheduleTick();
  }

  private isCheckpointDue(): boolean {
    const {timer} = this.state.getState();
    const {now, elapsedSeconds} = this.lastCheckpoint;
    return (
      getRemainingSeconds(timer) === 0 ||
      getElapsedSeconds(timer) - elapsedSeconds >=
        CHECKPOINT_INTERVAL_SECONDS ||
      // Routines start on a full minute.
      !isSameMinute(now, this.services.clock.getNow())
    );
  }

  private updateTimer(
    getNextTimer: (timer: SessionTimer, reading: ClockReading) => SessionTimer,
  ): void {
    const {clock} = this.services;
    const reading = {now: clock.getNow(), monotonicMs: clock.getMonotonicMs()};
    this.state.setState(({timer}) => ({timer: getNextTimer(timer, reading)}));
  }

  /** The checkpoint comes first, because `readAccess` counts its seconds. */
  private synchronizeStores(): void {
    this.saveCheckpoint(null);
    this.state.setState(session => applyAccess(session, this.readAccess()));
  }

  private saveCheckpoint(endReason: EndReason | null): void {
    const now = this.services.clock.getNow();
    const session = this.state.getState();
    this.lastCheckpoint = {
      now,
      elapsedSeconds: getElapsedSeconds(session.timer),
    };
    this.stores.sessionCheckpoint.updateValue(() =>
      createCheckpoint(session, now, endReason),
    );
  }

  private readAccess(): Access {
    const {platformId} = this.request;
    return readAccess(this.stores, {platformId}, this.services.clock.getNow());
  }
}
