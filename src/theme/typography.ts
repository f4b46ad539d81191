import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';

/** iOS and Android need one font family per weight. */
export const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold, Inter_800ExtraBold };

interface TypeStyle {
  fontFamily: keyof typeof FONTS;
  fontSize: number;
  lineHeight: number;
  letterSpacing?: number;
  /** The cap on text scaling, for text that is already large or sits in a fixed shape. */
  maxScale?: number;
}

const TYPE_STYLES = {
  wordmark: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 40,
    lineHeight: 50,
    letterSpacing: -1.6,
    maxScale: 1,
  },
  code: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 30,
    lineHeight: 38,
    letterSpacing: 3,
    maxScale: 1,
  },
  title: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 30,
    lineHeight: 36,
    letterSpacing: -0.9,
    maxScale: 1.2,
  },
  subtitle: {
    fontFamily: 'Inter_800ExtraBold',
    fontSize: 23,
    lineHeight: 29,
    letterSpacing: -0.6,
    maxScale: 1.4,
  },
  heading: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24, maxScale: 1.8 },
  navigation: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 23, maxScale: 1.15 },
  lead: { fontFamily: 'Inter_400Regular', fontSize: 18, lineHeight: 27 },
  button: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22, maxScale: 1.6 },
  name: { fontFamily: 'Inter_600SemiBold', fontSize: 16, lineHeight: 23 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23 },
  search: { fontFamily: 'Inter_400Regular', fontSize: 16, lineHeight: 23, maxScale: 1.4 },
  label: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  /** A label in a header, a chip or a compact button. */
  toolbar: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20, maxScale: 1.4 },
  caption: { fontFamily: 'Inter_400Regular', fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: 'Inter_700Bold', fontSize: 12, lineHeight: 16, maxScale: 1.3 },
  micro: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 15, maxScale: 1.5 },
  tab: {
    fontFamily: 'Inter_600SemiBold',
    fontSize: 11,
    lineHeight: 15,
    letterSpacing: -0.1,
    maxScale: 1,
  },
} satisfies Record<string, TypeStyle>;

export type TextVariant = keyof typeof TYPE_STYLES;

const DEFAULT_MAX_SCALE = 2;

export function getTextStyle(variant: TextVariant, textScale: number) {
  const { maxScale = DEFAULT_MAX_SCALE, ...style }: TypeStyle = TYPE_STYLES[variant];
  const scale = Math.min(textScale, maxScale);
  return { ...style, fontSize: style.fontSize * scale, lineHeight: style.lineHeight * scale };
}
