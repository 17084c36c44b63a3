import {endOfDay} from 'date-fns/endOfDay';
import fc from 'fast-check';
import {buildPlatform} from '../../../test/builders';
import {createFakeServices} from '../../../test/createFakeServices';
import {describeInTimeZones} from '../../../test/timeZones';
import {sumBy} from '../../lib/arrays';
import {loadStores} from '../../lib/store/loadStores';
import type {SessionRequest} from '../../types/session';
import {SessionController} from './SessionController';

const DAY_MS = 86_400_000;

const REQUEST: SessionRequest = {
  platformId: 'youtube',
  purpose: 'search',
  profileId: null,
  startUrl: 'https://m.youtube.com/results?search_query=pottery',
  plannedMin: 240,
  query: 'pottery',
};

/** Sets the lifecycle state and the wall clock, and then lets `durationMs` pass. */
const stepArbitrary = fc.record({
  isForeground: fc.boolean(),
  durationMs: fc.integer({min: 0, max: 20_000}),
  getNextNow: fc.oneof(
    fc.constant((now: Date) => now),
    fc
      .integer({min: -15 * DAY_MS, max: 15 * DAY_MS})
      .map(offsetMs => (now: Date) => new Date(now.getTime() + offsetMs)),
    fc
      .integer({min: 0, max: 10_000})
      .map(leadMs => (now: Date) => new Date(endOfDay(now).getTime() - leadMs)),
  ),
});

describeInTimeZones(() => {
  test('recorded seconds equal foreground seconds for any sequence of lifecycle and clock changes', async () => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, {maxLength: 12}),
        async steps => {
          jest.useFakeTimers({now: new Date(2027, 2, 13, 23, 59)});
          const services = createFakeServices({
            platforms: [buildPlatform({dailyLimitMin: 240})],
          });
          const stores = await loadStores(services);
          const session = new SessionController(REQUEST, services, stores);

          let isRunning = false;
          for (const {isForeground, durationMs, getNextNow} of steps) {
            if (isForeground !== isRunning) {
              session[isForeground ? 'resumeTimer' : 'pauseTimer']();
              isRunning = isForeground;
            }
            services.clock.setNow(getNextNow(services.clock.getNow()));
            jest.advanceTimersByTime(durationMs);
          }
          session.pauseTimer();
          session.endSession();

          const foregroundMs = sumBy(steps, step =>
            step.isForeground ? step.durationMs : 0,
          );
          expect(sumBy(stores.usage.getValue(), day => day.secondsUsed)).toBe(
            Math.floor(foregroundMs / 1000),
          );
        },
      ),
      {seed: 20270109, numRuns: 100},
    );
  });
});
