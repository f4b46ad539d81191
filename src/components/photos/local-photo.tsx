import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { getAdapters } from '@/config/runtime';
import type { LocalPhoto } from '@/state/draft-stores';

/** Fills its parent with a picked photo. */
export function LocalImage({ photo }: { photo: LocalPhoto }) {
  return (
    <Image
      accessible={false}
      accessibilityIgnoresInvertColors
      accessibilityLabel=""
      source={getAdapters().photos.getUri(photo.fileName)}
      recyclingKey={photo.fileName}
      style={StyleSheet.absoluteFill}
    />
  );
}

interface DraftPhotoProps {
  photo: LocalPhoto;
  size: number;
  removeLabel: string;
  onRemove: () => void;
}

export function DraftPhoto({ photo, size, removeLabel, onRemove }: DraftPhotoProps) {
  function removePhoto(): void {
    onRemove();
    getAdapters().photos.deletePhoto(photo.fileName);
  }
  return (
    <View className="overflow-hidden rounded-field bg-input" style={{ width: size, height: size }}>
      <LocalImage photo={photo} />
      <Touchable
        accessibilityLabel={removeLabel}
        onPress={removePhoto}
        className="h-12 w-12 items-end self-end p-1.5"
      >
        <View className="h-7 w-7 items-center justify-center rounded-full bg-scrim">
          <Icon name="close" color="on-primary" size={18} />
        </View>
      </Touchable>
    </View>
  );
}
