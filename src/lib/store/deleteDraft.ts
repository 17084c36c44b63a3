import type {Draft} from '../../types/draft';
import {upsertById} from '../arrays';
import type {Stores} from './stores';

/** Deletes a draft and unlinks its check-ins. The returned function undoes both. */
export function deleteDraft(stores: Stores, draftId: string): () => void {
  const deleted = stores.drafts.getValue().filter(({id}) => id === draftId);
  const linkedIds = stores.checkIns
    .getValue()
    .filter(checkIn => checkIn.draftId === draftId)
    .map(({id}) => id);

  function setLinkedDraftId(value: string | null): void {
    stores.checkIns.updateValue(checkIns =>
      checkIns.map(checkIn =>
        linkedIds.includes(checkIn.id) ? {...checkIn, draftId: value} : checkIn,
      ),
    );
  }

  setLinkedDraftId(null);
  stores.drafts.updateValue(drafts => drafts.filter(({id}) => id !== draftId));
  return () => {
    stores.drafts.updateValue(drafts =>
      deleted.reduce<Draft[]>(upsertById, drafts),
    );
    setLinkedDraftId(draftId);
  };
}
