import {draftSchema, type Draft} from '../../types/draft';
import {MAX_DRAFT_COUNT} from '../../types/inputLimits';
import {upsertById} from '../arrays';
import {matchesQuery} from '../matchesQuery';

const MAX_TITLE_LENGTH = 12;

export type DraftContent = Pick<Draft, 'text' | 'platformId'>;
export type DraftError = 'required' | 'tooLong' | 'tooManyDrafts';

/** True when the draft `id` is new and MAX_DRAFT_COUNT drafts exist. */
export function exceedsDraftLimit(
  drafts: readonly Draft[],
  id: string,
): boolean {
  return (
    drafts.length >= MAX_DRAFT_COUNT && drafts.every(draft => draft.id !== id)
  );
}

/** Returns why `text` cannot be saved as the draft `id`, or null when it can. */
export function validateDraft(
  drafts: readonly Draft[],
  id: string,
  text: string,
): DraftError | null {
  const {error} = draftSchema.shape.text.safeParse(text);
  if (error) {
    return error.issues[0]?.message === 'required' ? 'required' : 'tooLong';
  }
  return exceedsDraftLimit(drafts, id) ? 'tooManyDrafts' : null;
}

export function upsertDraft(
  drafts: readonly Draft[],
  id: string,
  {text, platformId}: DraftContent,
  now: Date,
): Draft[] {
  const updatedAt = now.toISOString();
  const createdAt =
    drafts.find(draft => draft.id === id)?.createdAt ?? updatedAt;
  return upsertById(drafts, {id, text, platformId, createdAt, updatedAt});
}

/** Most recently edited first. */
export function sortDrafts(drafts: readonly Draft[]): Draft[] {
  return [...drafts].sort(
    (first, second) =>
      Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/** Returns the text on one line. */
export function getDraftPreview({text}: Draft): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Returns the start of the text, at most MAX_TITLE_LENGTH code points. */
export function getDraftTitle(draft: Draft): string {
  const codePoints = Array.from(getDraftPreview(draft));
  return codePoints.length > MAX_TITLE_LENGTH
    ? `${codePoints.slice(0, MAX_TITLE_LENGTH).join('').trimEnd()}…`
    : codePoints.join('');
}

export function searchDrafts(drafts: readonly Draft[], query: string): Draft[] {
  return sortDrafts(drafts.filter(({text}) => matchesQuery(text, query)));
}
