import { useCallback, type Ref } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useReducedMotion, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  fitContainer,
  Gallery,
  type GalleryRefType,
  type VerticalPullOptions,
} from 'react-native-zoom-toolkit';
import type { Photo } from '@/api/schema';
import { RemoteImage } from '@/components/ui/remote-image';

const CLOSE_DISTANCE = 100;

interface ZoomableGalleryProps {
  photos: Photo[];
  initialIndex: number;
  onIndexChange: (index: number) => void;
  onClose: () => void;
  ref: Ref<GalleryRefType>;
}

/** Swipes between photos, zooms by pinch or double tap, and closes on a vertical swipe. */
export function ZoomableGallery({ photos, onClose, ...galleryProps }: ZoomableGalleryProps) {
  const windowSize = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const isClosing = useSharedValue(false);

  const renderPhoto = useCallback(
    ({ path, width, height, color }: Photo) => (
      <View style={{ ...fitContainer(width / height, windowSize), backgroundColor: color }}>
        {/* The small variant is already cached, so it shows while the full one loads. */}
        <RemoteImage path={path} />
        <RemoteImage path={path} size="full" />
      </View>
    ),
    [windowSize],
  );

  const closeAfterPull = ({ translateY, released }: VerticalPullOptions) => {
    'worklet';
    // Gallery reports released on each frame of its return animation, which reduced motion skips.
    const canClose = (released || isMotionReduced) && !isClosing.get();
    if (canClose && Math.abs(translateY) > CLOSE_DISTANCE) {
      isClosing.set(true);
      scheduleOnRN(onClose);
    }
  };

  return (
    <Gallery
      {...galleryProps}
      data={photos}
      keyExtractor={(photo) => photo.path}
      renderItem={renderPhoto}
      gap={16}
      tapOnEdgeToItem={false}
      onVerticalPull={closeAfterPull}
    />
  );
}
