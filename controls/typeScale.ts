import type { TextStyle } from 'react-native';

// A family per weight: the one way of naming a font that iOS, Android and browsers share.
export const FONTS = {
  light: 'Roboto-Light',
  regular: 'Roboto-Regular',
  medium: 'Roboto-Medium',
  bold: 'Roboto-Bold',
};

export const TYPE_SCALE = {
  screenTitle: { fontFamily: FONTS.regular, fontSize: 30, textAlign: 'center' },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 24 },
  body: { fontFamily: FONTS.light, fontSize: 20 },
  button: { fontFamily: FONTS.medium, fontSize: 20 },
  detail: { fontFamily: FONTS.regular, fontSize: 16 },
  label: { fontFamily: FONTS.medium, fontSize: 14, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

/** The type is large already; past this the system's text size would push controls off a phone. */
export const MAX_FONT_SCALE = 1.3;
