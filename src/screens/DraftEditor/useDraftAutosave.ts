import {useEffect, useEffectEvent, useState} from 'react';
import {useStore} from 'zustand';
import {
  upsertDraft,
  validateDraft,
  type DraftContent,
  type DraftError,
} from '../../lib/drafts/drafts';
import {useServices} from '../../lib/services/ServicesContext';
import {useCollection, useStores} from '../../lib/store/StoresContext';
import type {Draft} from '../../types/draft';

/** Each save writes every draft, so it waits for a pause in the typing. */
const AUTOSAVE_DELAY_MS = 500;

const EMPTY_CONTENT: DraftContent = {text: '', platformId: null};

export type SaveStatus = 'empty' | 'saving' | 'saved' | 'unsaved';

interface DraftAutosave {
  /** Undefined until a new draft is first saved. */
  storedDraft: Draft | undefined;
  content: DraftContent;
  /** Why `content` is not being saved. Null for a new draft without text. */
  error: DraftError | null;
  status: SaveStatus;
  updateContent(changes: Partial<DraftContent>): void;
  /** Saves a valid edit without waiting. */
  flushEdit(): void;
}

/** Saves valid edits after a pause, on leaving the app and on unmount. */
export function useDraftAutosave(id: string): DraftAutosave {
  const {appLifecycle, clock} = useServices();
  const stores = useStores();
  const drafts = useCollection('drafts');
  const hasWriteFailed = useStore(stores.storageStatus, ({unsavedNames}) =>
    unsavedNames.includes('drafts'),
  );
  const [edit, setEdit] = useState<DraftContent | null>(null);

  const storedDraft = drafts.find(draft => draft.id === id);
  const content = edit ?? storedDraft ?? EMPTY_CONTENT;
  const error = validateDraft(drafts, id, content.text);
  const isEmpty = !storedDraft && error === 'required';

  function flushEdit(): void {
    if (edit && !error) {
      stores.drafts.updateValue(stored =>
        upsertDraft(stored, id, edit, clock.getNow()),
      );
      // A keystroke since the last render stays pending.
      setEdit(latestEdit => (latestEdit === edit ? null : latestEdit));
    }
  }
  const flushLatestEdit = useEffectEvent(flushEdit);

  useEffect(() => {
    if (edit) {
      const timeout = setTimeout(() => flushLatestEdit(), AUTOSAVE_DELAY_MS);
      return () => clearTimeout(timeout);
    }
  }, [edit]);

  useEffect(() => {
    const unsubscribe = appLifecycle.subscribe(() => flushLatestEdit());
    return () => {
      unsubscribe();
      flushLatestEdit();
    };
  }, [appLifecycle]);

  function getStatus(): SaveStatus {
    if (isEmpty) {
      return 'empty';
    }
    if (error || hasWriteFailed) {
      return 'unsaved';
    }
    return edit ? 'saving' : 'saved';
  }

  return {
    storedDraft,
    content,
    error: isEmpty ? null : error,
    status: getStatus(),
    updateContent: changes => setEdit({...content, ...changes}),
    flushEdit,
  };
}
