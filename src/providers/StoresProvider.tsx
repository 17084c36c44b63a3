import {useEffect, useState, type ReactNode} from 'react';
import {useServices} from '../lib/services/ServicesContext';
import {writeJournal, type JournalEntry} from '../lib/store/journal';
import {loadStores} from '../lib/store/loadStores';
import {NewerVersionError} from '../lib/store/storageFormat';
import {closeStores, type Stores} from '../lib/store/stores';
import {
  StoresContext,
  type StoresContextValue,
} from '../lib/store/StoresContext';
import {FailureScreen} from '../screens/Launch/FailureScreen';

type LoadState =
  | {status: 'loading'}
  | {status: 'failed'; cause: 'unreadable' | 'newerVersion'}
  | {status: 'ready'; value: StoresContextValue};

const LOADING: LoadState = {status: 'loading'};

/** Renders `children` once the stored data is loaded. */
export function StoresProvider({children}: {children: ReactNode}): ReactNode {
  const services = useServices();
  const [state, setState] = useState<LoadState>(LOADING);

  useEffect(() => {
    function handleLoad(stores: Stores): void {
      async function commitJournalEntry(entry: JournalEntry): Promise<void> {
        await writeJournal(services, entry);
        await closeStores(stores);
        setState(LOADING);
      }
      setState({status: 'ready', value: {stores, commitJournalEntry}});
    }

    function handleError(error: unknown): void {
      const cause =
        error instanceof NewerVersionError ? 'newerVersion' : 'unreadable';
      setState({status: 'failed', cause});
    }

    if (state.status === 'loading') {
      loadStores(services).then(handleLoad, handleError);
    }
  }, [services, state.status]);

  switch (state.status) {
    case 'loading':
      return null;
    case 'failed':
      return (
        <FailureScreen cause={state.cause} onRetry={() => setState(LOADING)} />
      );
    case 'ready':
      return <StoresContext value={state.value}>{children}</StoresContext>;
  }
}
