import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from '@/theme/theme';
import { getTextStyle, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'foreground', style, ...props }: TextProps) {
  const { colors, textScale, isLargeText } = useTheme();
  return (
    <NativeText
      // textScale already includes the system's font scale.
      allowFontScaling={false}
      // Android ignores soft hyphens while the frequency is "none".
      android_hyphenationFrequency={isLargeText ? 'normal' : 'none'}
      style={[getTextStyle(variant, textScale), { color: colors[color] }, style]}
      {...props}
    />
  );
}
