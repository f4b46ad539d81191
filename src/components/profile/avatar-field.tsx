import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getPhotoSourceItems, pickPhotos } from '@/components/photos/pick-photos';
import { Avatar, type AvatarProfile } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { showMenu } from '@/components/ui/sheets';
import { Touchable } from '@/components/ui/touchable';
import { uploadAvatar } from '@/hooks/me';
import type { PhotoSource } from '@/platform/adapters';

interface AvatarFieldProps {
  profile: AvatarProfile;
  isUploading: boolean;
  onUploadingChange: (isUploading: boolean) => void;
  onChange: (avatarPath: string | null) => void;
}

export function AvatarField({
  profile,
  isUploading,
  onUploadingChange,
  onChange,
}: AvatarFieldProps) {
  const { t } = useTranslation();
  const [uploadedFraction, setUploadedFraction] = useState(0);

  async function pickAvatar(source: PhotoSource): Promise<void> {
    const [photo] = await pickPhotos(source, 1);
    if (!photo) return;
    setUploadedFraction(0);
    onUploadingChange(true);
    onChange(
      await uploadAvatar(photo.fileName, setUploadedFraction).finally(() =>
        onUploadingChange(false),
      ),
    );
  }

  const showAvatarMenu = () =>
    showMenu(t('profile.photo'), [
      ...getPhotoSourceItems(pickAvatar),
      profile.avatarPath !== null && {
        icon: 'trash',
        title: t('photos.remove'),
        isDestructive: true,
        onPress: () => onChange(null),
      },
    ]);

  return (
    <View className="items-center gap-3">
      <Touchable
        accessibilityLabel={t('profile.photo')}
        disabled={isUploading}
        onPress={showAvatarMenu}
      >
        <Avatar size={112} profile={profile} />
        <View className="absolute -bottom-1 -right-1 h-11 w-11 items-center justify-center rounded-full border-4 border-background bg-primary">
          <Icon name="camera" color="on-primary" size={18} />
        </View>
      </Touchable>
      {isUploading && <ProgressBar label={t('photos.uploading')} fraction={uploadedFraction} />}
    </View>
  );
}
