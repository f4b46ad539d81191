import { sumBy } from 'es-toolkit';
import { View } from 'react-native';
import type { Resident } from '@/api/schema';
import { AVATAR_GRADIENTS } from '@/theme/artwork';
import { getInitials } from '@/utils/people';
import { Gradient } from './gradient';
import { Icon } from './icon';
import { RemoteImage } from './remote-image';
import { Text } from './text';

export type AvatarProfile = Pick<Resident, 'userId' | 'displayName' | 'avatarPath'>;

interface AvatarProps {
  /** Without a profile, the avatar is anonymous. */
  profile: AvatarProfile | undefined;
  size?: 36 | 44 | 50 | 112;
}

function selectGradient(userId: string) {
  const checksum = sumBy([...userId], (character) => character.charCodeAt(0));
  return AVATAR_GRADIENTS[checksum % AVATAR_GRADIENTS.length] ?? AVATAR_GRADIENTS[0];
}

export function Avatar({ profile, size = 44 }: AvatarProps) {
  const dimensions = { width: size, height: size };
  if (!profile) {
    return (
      <View
        aria-hidden
        className="items-center justify-center rounded-full bg-input"
        style={dimensions}
      >
        <Icon name="person" color="foreground-tertiary" size={size * 0.45} />
      </View>
    );
  }
  const initials = getInitials(profile.displayName);
  return (
    <Gradient
      aria-hidden
      colors={selectGradient(profile.userId)}
      className="items-center justify-center rounded-full"
      style={dimensions}
    >
      {initials ? (
        <Text
          variant="heading"
          color="on-primary"
          style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" color="on-primary" size={size * 0.45} />
      )}
      {profile.avatarPath !== null && <RemoteImage path={profile.avatarPath} />}
    </Gradient>
  );
}
