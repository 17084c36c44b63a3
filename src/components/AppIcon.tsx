import {faMobileScreen} from '@fortawesome/free-solid-svg-icons/faMobileScreen';
import type {ReactNode} from 'react';
import {Image} from 'react-native';
import {findPlatformByPackage} from '../lib/config/appConfig';
import {useConfig} from '../lib/store/StoresContext';
import {IconTile, TILE_SIZE} from './IconTile';
import {PlatformIcon} from './PlatformIcon';

interface AppIconProps {
  packageName: string;
  /** The launcher icon, used for an app that has no platform. */
  iconUri?: string;
  size?: number;
}

export function AppIcon({
  packageName,
  iconUri,
  size = TILE_SIZE,
}: AppIconProps): ReactNode {
  const platform = findPlatformByPackage(useConfig(), packageName);
  if (platform) {
    return <PlatformIcon platformId={platform.id} size={size} />;
  }
  return iconUri ? (
    <Image source={{uri: iconUri, width: size, height: size}} />
  ) : (
    <IconTile icon={faMobileScreen} tone="neutral" size={size} />
  );
}
