import { router } from 'expo-router';
import { create } from 'zustand';
import type { Photo } from '@/api/schema';

export const usePhotoViewerStore = create<{ photos: Photo[]; initialIndex: number }>(() => ({
  photos: [],
  initialIndex: 0,
}));

export function openPhotoViewer(photos: Photo[], initialIndex = 0): void {
  usePhotoViewerStore.setState({ photos, initialIndex });
  router.navigate('/photos');
}
