import {MAX_PINS_PER_PLATFORM} from '../../types/inputLimits';
import type {Pin} from '../../types/pin';
import type {PlatformConfig} from '../config/appConfig';
import {parseHandle, type HandleError} from '../config/handles';

export type PinError = HandleError | 'alreadyPinned' | 'tooManyPins';

/** `text` is a name, an @name or a profile link. */
export function parsePin(
  text: string,
  platform: PlatformConfig,
  pins: readonly Pin[],
): {pin: Pin} | {error: PinError} {
  const result = parseHandle(text, platform);
  if ('error' in result) {
    return result;
  }
  const platformPins = pins.filter(pin => pin.platformId === platform.id);
  if (platformPins.some(pin => pin.handle === result.handle)) {
    return {error: 'alreadyPinned'};
  }
  if (platformPins.length >= MAX_PINS_PER_PLATFORM) {
    return {error: 'tooManyPins'};
  }
  return {pin: {platformId: platform.id, handle: result.handle}};
}
