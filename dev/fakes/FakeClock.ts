import type {Clock} from '../../src/lib/services/system';

/** Runs with the system clock, and therefore with Jest's fake timers, at an offset. */
export class FakeClock implements Clock {
  readonly state = {offsetMs: 0};
  private monotonicOffsetMs = 0;

  getNow(): Date {
    return new Date(Date.now() + this.state.offsetMs);
  }

  getMonotonicMs(): number {
    return performance.now() + this.monotonicOffsetMs;
  }

  /** Changes the wall time only, as the system settings do. */
  setNow(now: Date): void {
    this.state.offsetMs = now.getTime() - Date.now();
  }

  /** Moves the wall time and the monotonic time. Runs no timer callback. */
  advanceTime(durationMs: number): void {
    this.state.offsetMs += durationMs;
    this.monotonicOffsetMs += durationMs;
  }
}
