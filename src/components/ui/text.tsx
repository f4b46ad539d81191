import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme, type ColorName } from '@/theme/theme';
import { getTextStyle, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'foreground', style, ...props }: TextProps) {
  const { colors, textScale } = useTheme();
  return (
    <NativeText
      // textScale already includes the system's font scale.
      allowFontScaling={false}
      style={[getTextStyle(variant, textScale), { color: colors[color] }, style]}
      {...props}
    />
  );
}
