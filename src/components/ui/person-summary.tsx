import { View } from 'react-native';
import { Avatar, type AvatarProfile } from './avatar';
import { Text } from './text';

interface PersonSummaryProps {
  profile: AvatarProfile | undefined;
  name: string;
  details?: string;
  numberOfLines?: number;
}

/** An avatar beside a name and one line of details. */
export function PersonSummary({ profile, name, details, numberOfLines }: PersonSummaryProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar profile={profile} />
      <View className="flex-1">
        <Text
          variant="name"
          color={profile ? 'foreground' : 'foreground-secondary'}
          numberOfLines={numberOfLines}
        >
          {name}
        </Text>
        {details ? (
          <Text variant="caption" color="foreground-tertiary" numberOfLines={numberOfLines}>
            {details}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
