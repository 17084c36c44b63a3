import {useSafeAreaFrame} from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 700;

/** True on small phones, where illustrations shrink to leave room for the text. */
export function useIsCompactScreen(): boolean {
  const {width, height} = useSafeAreaFrame();
  return width < MIN_REGULAR_WIDTH || height < MIN_REGULAR_HEIGHT;
}
