import * as Linking from 'expo-linking';
import { showConfirmation, type MenuItem } from '@/components/ui/sheets';
import { getAdapters } from '@/config/runtime';
import { t } from '@/i18n/i18n';
import type { PhotoSource } from '@/platform/adapters';
import type { LocalPhoto } from '@/state/draft-stores';
import { showToast } from '@/state/overlay-store';

/** Resolves to no photo, after explaining why, if permission is denied or the file is unreadable. */
export async function pickPhotos(source: PhotoSource, maxCount: number): Promise<LocalPhoto[]> {
  try {
    const result = await getAdapters().photos.pickPhotos(source, maxCount);
    if (result !== 'denied') return result.map((fileName) => ({ fileName }));
    showConfirmation({
      title: t('photos.deniedTitle'),
      message: t('photos.deniedMessage'),
      confirmLabel: t('common.openSettings'),
      variant: 'accent',
      onConfirm: Linking.openSettings,
    });
  } catch {
    showToast(t('errors.unsupported_photo'), 'error');
  }
  return [];
}

export function getPhotoSourceItems(onSelect: (source: PhotoSource) => unknown): MenuItem[] {
  return [
    { icon: 'image', title: t('photos.gallery'), onPress: () => onSelect('gallery') },
    { icon: 'camera', title: t('photos.camera'), onPress: () => onSelect('camera') },
  ];
}
