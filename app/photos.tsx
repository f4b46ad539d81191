import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { GalleryRefType } from 'react-native-zoom-toolkit';
import { ZoomableGallery } from '@/components/photos/zoomable-gallery';
import { IconButton } from '@/components/ui/icon-button';
import { GUTTER } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useGoBack } from '@/hooks/use-app-stage';
import { usePhotoViewerStore } from '@/state/photo-viewer-store';

export default function PhotoViewerScreen() {
  const { t } = useTranslation();
  const { photos, initialIndex } = usePhotoViewerStore();
  const [index, setIndex] = useState(initialIndex);
  const galleryRef = useRef<GalleryRefType>(null);
  const { top, bottom } = useSafeAreaInsets();
  const goBack = useGoBack();

  return (
    <View className="flex-1 bg-black">
      <StatusBar style="light" />
      <ZoomableGallery
        ref={galleryRef}
        photos={photos}
        initialIndex={initialIndex}
        onIndexChange={setIndex}
        onClose={goBack}
      />
      <View className="absolute left-4" style={{ top: top + 12 }}>
        <IconButton icon="close" variant="onPhoto" label={t('common.close')} onPress={goBack} />
      </View>
      {photos.length > 1 && (
        <View
          className="absolute flex-row items-center gap-2 self-center rounded-full bg-scrim"
          style={{ bottom: bottom + GUTTER }}
        >
          <IconButton
            icon="chevron-back"
            variant="onPhoto"
            label={t('photos.previous')}
            onPress={() =>
              galleryRef.current?.setIndex((index + photos.length - 1) % photos.length)
            }
          />
          <Text variant="badge" color="on-primary">
            {t('photos.position', { position: index + 1, total: photos.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            variant="onPhoto"
            label={t('photos.next')}
            onPress={() => galleryRef.current?.setIndex((index + 1) % photos.length)}
          />
        </View>
      )}
    </View>
  );
}
