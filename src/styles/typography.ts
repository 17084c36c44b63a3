import type {TextStyle} from 'react-native';

/** Each weight is its own family, so no style sets `fontWeight`. */
export const FONT_FAMILY = {
  medium: 'PlusJakartaSans-Medium',
  semiBold: 'PlusJakartaSans-SemiBold',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

export const TEXT_STYLES = {
  numeral: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 52,
    lineHeight: 60,
    letterSpacing: -1,
  },
  hero: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -0.5,
  },
  title: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.4,
  },
  heading: {
    fontFamily: FONT_FAMILY.extraBold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.2,
  },
  section: {fontFamily: FONT_FAMILY.bold, fontSize: 17, lineHeight: 24},
  rowTitle: {fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22},
  label: {fontFamily: FONT_FAMILY.semiBold, fontSize: 14, lineHeight: 20},
  body: {fontFamily: FONT_FAMILY.medium, fontSize: 15, lineHeight: 22},
  caption: {fontFamily: FONT_FAMILY.medium, fontSize: 13, lineHeight: 18},
  chip: {fontFamily: FONT_FAMILY.semiBold, fontSize: 12, lineHeight: 16},
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;
