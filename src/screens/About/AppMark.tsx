import type {ReactNode} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../../styles/theme';

/** The drawing in assets/icon/mark.svg, for a BrandSurface. */
export function AppMark({size}: {size: number}): ReactNode {
  const {colors} = useTheme();
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 100 100"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path
        d="M46 10.2A40 40 0 1 0 89.8 54"
        stroke={colors.accent}
        strokeWidth={13}
      />
      <Path
        d="M49 51 88 12M67 11H89V33"
        stroke={colors.onSurface}
        strokeWidth={12}
      />
    </Svg>
  );
}
