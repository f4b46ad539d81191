import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DraftPhoto } from '@/components/photos/local-photo';
import { getPhotoSourceItems, pickPhotos } from '@/components/photos/pick-photos';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { BottomBar } from '@/components/ui/screen';
import { showMenu } from '@/components/ui/sheets';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MAX_POST_PHOTOS } from '@/config/limits';
import { i18n } from '@/i18n/i18n';
import type { PhotoSource } from '@/platform/adapters';
import { usePostDraftStore } from '@/state/draft-stores';
import { showToast } from '@/state/overlay-store';

const THUMBNAIL_SIZE = 104;

async function addPhotos(source: PhotoSource): Promise<void> {
  const freeCount = MAX_POST_PHOTOS - usePostDraftStore.getState().photos.length;
  if (freeCount === 0) {
    showToast(i18n.t('composer.photoLimit', { max: MAX_POST_PHOTOS }), 'error');
    return;
  }
  const pickedPhotos = await pickPhotos(source, freeCount);
  usePostDraftStore.setState(({ photos }) => ({
    photos: [...photos, ...pickedPhotos].slice(0, MAX_POST_PHOTOS),
  }));
}

export function ComposerPhotos() {
  const { t } = useTranslation();
  const photos = usePostDraftStore((draft) => draft.photos);
  if (photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photos.map((photo, index) => (
        <DraftPhoto
          key={photo.fileName}
          photo={photo}
          size={THUMBNAIL_SIZE}
          removeLabel={t('composer.removePhoto', { position: index + 1 })}
          onRemove={() =>
            usePostDraftStore.setState({ photos: photos.filter((other) => other !== photo) })
          }
        />
      ))}
      {photos.length < MAX_POST_PHOTOS && (
        <Touchable
          accessibilityLabel={t('photos.add')}
          onPress={() => showMenu(t('photos.add'), getPhotoSourceItems(addPhotos))}
          className="items-center justify-center rounded-field border border-dashed border-outline"
          style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE }}
        >
          <Icon name="add" color="foreground-secondary" size={26} />
        </Touchable>
      )}
    </View>
  );
}

export function ComposerPhotoBar({ isDisabled }: { isDisabled: boolean }) {
  const { t } = useTranslation();
  const photoCount = usePostDraftStore((draft) => draft.photos.length);
  return (
    <BottomBar>
      <View className="flex-row items-center gap-2">
        <IconButton
          icon="image-outline"
          label={t('photos.gallery')}
          isDisabled={isDisabled}
          onPress={() => addPhotos('gallery')}
        />
        <IconButton
          icon="camera-outline"
          label={t('photos.camera')}
          isDisabled={isDisabled}
          onPress={() => addPhotos('camera')}
        />
        <Text variant="caption" color="foreground-tertiary" className="flex-1 text-right">
          {t('composer.photoCount', { photoCount, max: MAX_POST_PHOTOS })}
        </Text>
      </View>
    </BottomBar>
  );
}
