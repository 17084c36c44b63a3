import type {ReactNode} from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native';
import type {Palette} from '../styles/palettes';
import {useTheme} from '../styles/theme';
import {COMPACT_FONT_SCALE} from '../styles/tokens';
import {TEXT_STYLES, type TextVariant} from '../styles/typography';

/** At 200%, one word of these sizes would be wider than a small phone. */
const DISPLAY_VARIANTS: TextVariant[] = ['numeral', 'hero', 'title', 'heading'];

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  ...props
}: TextProps): ReactNode {
  const {colors} = useTheme();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={
        DISPLAY_VARIANTS.includes(variant) ? COMPACT_FONT_SCALE : undefined
      }
      style={[
        TEXT_STYLES[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...props}
    />
  );
}
