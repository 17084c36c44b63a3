import {appendSession} from '../sessions/sessionHistory';
import {applyCheckpoint, pruneUsage} from '../usage/usage';
import type {Stores} from './stores';

/**
 * Moves the checkpointed session into usage, synchronously, and then into the
 * session history. The checkpoint is cleared only once both are stored, and
 * both steps are idempotent, so a launch can repeat an interrupted commit.
 */
export async function commitCheckpoint(
  stores: Stores,
  now: Date,
): Promise<void> {
  const checkpoint = stores.sessionCheckpoint.getValue();
  if (!checkpoint) {
    return;
  }
  const isUsageSaved = await stores.usage.updateValue(usage =>
    pruneUsage(applyCheckpoint(usage, checkpoint), now),
  );
  const isHistorySaved = await stores.sessions.loadValue().then(
    () =>
      stores.sessions.updateValue(sessions =>
        appendSession(sessions, checkpoint, now),
      ),
    () => false,
  );
  if (isUsageSaved && isHistorySaved) {
    await stores.sessionCheckpoint.updateValue(current =>
      current === checkpoint ? null : current,
    );
  }
}
