import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { Photo } from '@/api/schema';
import { Icon } from '@/components/ui/icon';
import { RemoteImage } from '@/components/ui/remote-image';
import { Touchable } from '@/components/ui/touchable';
import { openPhotoViewer } from '@/state/photo-viewer-store';

/** Returns the aspect ratio for a photo in a list, which crops very tall and very wide ones. */
export const getListAspectRatio = ({ width, height }: Photo) => clamp(width / height, 0.8, 1.9);

interface PhotoTileProps {
  photos: Photo[];
  index: number;
  onLongPress?: () => void;
}

/** Fills its parent with photos[index], and opens the viewer when pressed. */
export function PhotoTile({ photos, index, onLongPress }: PhotoTileProps) {
  const { t } = useTranslation();
  const photo = photos[index];
  if (!photo) return null;
  return (
    <Touchable
      accessibilityLabel={t('photos.position', { position: index + 1, total: photos.length })}
      accessibilityActions={onLongPress && [{ name: 'longpress', label: t('common.options') }]}
      onAccessibilityAction={onLongPress}
      onLongPress={onLongPress}
      onPress={() => openPhotoViewer(photos, index)}
      className="flex-1 items-center justify-center"
      style={{ backgroundColor: photo.color }}
    >
      <Icon name="image-outline" color="shade" size={26} />
      <RemoteImage path={photo.path} />
    </Touchable>
  );
}
