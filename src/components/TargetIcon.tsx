import type {ReactNode} from 'react';
import {isPlatformId} from '../types/identifiers';
import {AppIcon} from './AppIcon';
import {PlatformIcon} from './PlatformIcon';

interface TargetIconProps {
  /** A platform id or a package name. */
  targetId: string;
  size: number;
}

export function TargetIcon({targetId, size}: TargetIconProps): ReactNode {
  return isPlatformId(targetId) ? (
    <PlatformIcon platformId={targetId} size={size} />
  ) : (
    <AppIcon packageName={targetId} size={size} />
  );
}
