import {useEffect, useState} from 'react';
import {
  getBackoffDelaySeconds,
  incrementBackoffCount,
} from '../lib/backoff/backoff';
import {useServices} from '../lib/services/ServicesContext';
import {useStores} from '../lib/store/StoresContext';
import type {BackoffAction} from '../types/backoff';
import {useIsForeground} from './useIsForeground';

export interface Backoff {
  /** The action is permitted at 0. */
  remainingSeconds: number;
  /** From 0 to 1, and 1 when there is no delay. */
  progress: number;
  /** Lengthens the next delay. */
  recordUse(): void;
}

/** Counts the delay of `action` down from mount, in the foreground only. */
export function useBackoff(action: BackoffAction): Backoff {
  const {clock} = useServices();
  const {backoffCounts} = useStores();
  const isForeground = useIsForeground();
  const [delaySeconds] = useState(() =>
    getBackoffDelaySeconds(backoffCounts.getValue(), action, clock.getNow()),
  );
  const [remainingSeconds, setRemainingSeconds] = useState(delaySeconds);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting || !isForeground) {
      return;
    }
    const interval = setInterval(
      () => setRemainingSeconds(seconds => Math.max(0, seconds - 1)),
      1000,
    );
    return () => clearInterval(interval);
  }, [isForeground, isWaiting]);

  return {
    remainingSeconds,
    progress: isWaiting ? 1 - remainingSeconds / delaySeconds : 1,
    recordUse: () => {
      backoffCounts.updateValue(counts =>
        incrementBackoffCount(counts, action, clock.getNow()),
      );
    },
  };
}
