import { clsx } from 'clsx';
import { View } from 'react-native';
import { Text } from './text';

interface ScreenIntroProps {
  title: string;
  message: string;
  /** A part of message to show in bold. */
  emphasis?: string;
  isCentered?: boolean;
}

export function ScreenIntro({ title, message, emphasis = '', isCentered }: ScreenIntroProps) {
  const alignment = clsx(isCentered && 'text-center');
  const emphasisIndex = emphasis ? message.indexOf(emphasis) : -1;
  return (
    <View className={clsx('gap-3', isCentered && 'py-2')}>
      <Text accessibilityRole="header" variant="title" className={alignment}>
        {title}
      </Text>
      <Text color="foreground-secondary" className={alignment}>
        {emphasisIndex === -1 ? (
          message
        ) : (
          <>
            {message.slice(0, emphasisIndex)}
            <Text variant="name">{emphasis}</Text>
            {message.slice(emphasisIndex + emphasis.length)}
          </>
        )}
      </Text>
    </View>
  );
}
