import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Avatar, type AvatarProfile } from '@/components/ui/avatar';
import { LinkedText } from '@/components/ui/linked-text';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useTheme } from '@/theme/theme';
import { joinLabels } from '@/utils/text';

interface CommentBubbleProps extends PropsWithChildren {
  profile: AvatarProfile | undefined;
  name: string;
  details: string;
  text: string;
  onPress: () => void;
}

/** children appear under the bubble. */
export function CommentBubble({
  profile,
  name,
  details,
  text,
  onPress,
  children,
}: CommentBubbleProps) {
  const { isLargeText } = useTheme();
  return (
    <View className="flex-row gap-3">
      {!isLargeText && <Avatar size={36} profile={profile} />}
      <View className="flex-1">
        <Touchable
          accessibilityLabel={joinLabels(name, text, details)}
          onPress={onPress}
          onLongPress={onPress}
          className="rounded-bubble bg-card px-3.5 py-2.5"
        >
          <View className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="label" className="shrink">
              {name}
            </Text>
            <Text variant="caption" color="foreground-tertiary" className="shrink">
              {details}
            </Text>
          </View>
          <LinkedText isInsideButton text={text} />
        </Touchable>
        {children}
      </View>
    </View>
  );
}
