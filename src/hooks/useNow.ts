import {millisecondsInMinute} from 'date-fns/constants';
import {useEffect, useState} from 'react';
import {useServices} from '../lib/services/ServicesContext';

/**
 * The wall time for rendering. It updates at each full minute, which covers
 * midnight and routine boundaries, and on each return to the foreground.
 * Event handlers read `clock.getNow()` instead.
 */
export function useNow(): Date {
  const {appLifecycle, clock} = useServices();
  const [now, setNow] = useState(() => clock.getNow());

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout>;
    const scheduleUpdate = (): void => {
      timeout = setTimeout(
        updateNow,
        millisecondsInMinute -
          (clock.getNow().getTime() % millisecondsInMinute),
      );
    };
    const updateNow = (): void => {
      clearTimeout(timeout);
      setNow(clock.getNow());
      scheduleUpdate();
    };
    scheduleUpdate();
    const unsubscribe = appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        updateNow();
      }
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [appLifecycle, clock]);

  return now;
}
