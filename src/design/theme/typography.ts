import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';

import seed from './seed-tokens.json';

export const FONT_SOURCES = { Inter_400Regular, Inter_500Medium, Inter_700Bold };

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_SOURCES>;

export const MAX_FONT_SCALE = 1.5;

const { fontSize, lineHeight } = seed;
const { regular, bold } = FONT_FAMILIES;

export const TEXT_STYLES = {
  display: { fontFamily: bold, fontSize: 32, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: bold, fontSize: fontSize.t10, lineHeight: lineHeight.t10, letterSpacing: -0.4 },
  headline: { fontFamily: bold, fontSize: fontSize.t9, lineHeight: lineHeight.t9, letterSpacing: -0.3 },
  heading: { fontFamily: bold, fontSize: fontSize.t7, lineHeight: lineHeight.t7, letterSpacing: -0.2 },
  subheading: { fontFamily: bold, fontSize: fontSize.t6, lineHeight: lineHeight.t6, letterSpacing: -0.1 },
  body: { fontFamily: regular, fontSize: fontSize.t5, lineHeight: lineHeight.t5 },
  detail: { fontFamily: regular, fontSize: fontSize.t4, lineHeight: lineHeight.t4 },
  caption: { fontFamily: regular, fontSize: fontSize.t3, lineHeight: lineHeight.t3 },
  small: { fontFamily: regular, fontSize: fontSize.t2, lineHeight: lineHeight.t2 },
  tiny: { fontFamily: regular, fontSize: fontSize.t1, lineHeight: lineHeight.t1 },
};
