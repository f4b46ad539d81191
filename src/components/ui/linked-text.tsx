import { Text as NativeText } from 'react-native';
import { useTheme, type ColorName } from '@/theme/theme';
import { openUrl, splitLinks } from '@/utils/links';
import { Text, type TextProps } from './text';

interface LinkedTextProps extends TextProps {
  text: string;
  linkColor?: ColorName;
  /** Keeps links out of the focus order. The menu of the button repeats them. */
  isInsideButton?: boolean;
}

/** Renders a user's text with tappable addresses, followed by children. */
export function LinkedText({
  text,
  linkColor = 'link',
  isInsideButton,
  children,
  ...props
}: LinkedTextProps) {
  const { colors } = useTheme();
  return (
    <Text {...props}>
      {splitLinks(text).map(({ text: segmentText, url }, index) =>
        url ? (
          <NativeText
            key={index}
            accessibilityRole={isInsideButton ? undefined : 'link'}
            className="underline"
            style={{ color: colors[linkColor] }}
            onPress={() => openUrl(url)}
          >
            {segmentText}
          </NativeText>
        ) : (
          segmentText
        ),
      )}
      {children}
    </Text>
  );
}
