import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/theme/theme';
import { getTextStyle, type TextVariant } from '@/theme/typography';

export interface InputProps extends TextInputProps {
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** An undecorated input in the theme's type and colors. */
export function Input({ label, variant = 'body', style, ...props }: InputProps) {
  const { colors, scheme, textScale } = useTheme();
  const { lineHeight, ...textStyle } = getTextStyle(variant, textScale);
  return (
    <TextInput
      accessibilityLabel={label}
      allowFontScaling={false}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      placeholderTextColor={colors['foreground-tertiary']}
      textAlignVertical={props.multiline ? 'top' : 'center'}
      // On iOS, lineHeight moves the text of a single-line input off center.
      style={[textStyle, { color: colors.foreground }, props.multiline && { lineHeight }, style]}
      {...props}
    />
  );
}
