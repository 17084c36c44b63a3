import {faPen} from '@fortawesome/free-solid-svg-icons/faPen';
import type {ReactNode} from 'react';
import type {Draft} from '../types/draft';
import {IconTile} from './IconTile';
import {PlatformIcon} from './PlatformIcon';

export function DraftIcon({
  draft,
  size,
}: {
  draft: Draft;
  size?: number;
}): ReactNode {
  return draft.platformId ? (
    <PlatformIcon platformId={draft.platformId} size={size} />
  ) : (
    <IconTile icon={faPen} size={size} />
  );
}
