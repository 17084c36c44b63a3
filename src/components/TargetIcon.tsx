import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type {ReactNode} from 'react';
import type {PlatformId} from '../types/identifiers';
import {IconTile} from './IconTile';
import {PlatformIcon} from './PlatformIcon';

interface TargetIconProps {
  /** Null for a protected app that has no platform. */
  platformId: PlatformId | null;
  size: number;
}

export function TargetIcon({platformId, size}: TargetIconProps): ReactNode {
  return platformId ? (
    <PlatformIcon platformId={platformId} size={size} />
  ) : (
    <IconTile icon={faMobileScreen} size={size} />
  );
}
