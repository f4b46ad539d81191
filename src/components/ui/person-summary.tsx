import { View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { Avatar, type AvatarProfile } from './avatar';
import { Text } from './text';

interface PersonSummaryProps {
  profile: AvatarProfile | undefined;
  name: string;
  details?: string;
  /** Limits the text to the two lines that fit a header. */
  isCompact?: boolean;
}

/** An avatar beside a name and one line of details. */
export function PersonSummary({ profile, name, details, isCompact }: PersonSummaryProps) {
  const { isLargeText } = useTheme();
  const numberOfLines = isCompact ? 1 : undefined;
  const isScaleCapped = isCompact && isLargeText;
  return (
    <View className="flex-row items-center gap-3">
      {!isLargeText && <Avatar profile={profile} />}
      <View className="flex-1">
        <Text
          variant={isScaleCapped ? 'navigation' : 'name'}
          color={profile ? 'foreground' : 'foreground-secondary'}
          numberOfLines={numberOfLines}
        >
          {name}
        </Text>
        {details ? (
          <Text
            variant={isScaleCapped ? 'micro' : 'caption'}
            color="foreground-tertiary"
            numberOfLines={numberOfLines}
          >
            {details}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
