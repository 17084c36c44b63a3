import {useRef, useState} from 'react';

interface ExclusiveAction<Name> {
  runningAction: Name | null;
  /** Does nothing while an earlier action runs, so a double tap acts once. */
  runExclusively(name: Name, action: () => Promise<void>): Promise<void>;
}

export function useExclusiveAction<
  Name extends string,
>(): ExclusiveAction<Name> {
  const [runningAction, setRunningAction] = useState<Name | null>(null);
  const isRunning = useRef(false);

  async function runExclusively(
    name: Name,
    action: () => Promise<void>,
  ): Promise<void> {
    if (isRunning.current) {
      return;
    }
    isRunning.current = true;
    setRunningAction(name);
    try {
      await action();
    } finally {
      isRunning.current = false;
      setRunningAction(null);
    }
  }

  return {runningAction, runExclusively};
}
