import { Image, type ImageProps } from 'expo-image';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { mediaService, type PhotoSize } from '@/services/media-service';
import { useIsOffline } from '@/state/connection-store';

interface RemoteImageProps extends Pick<ImageProps, 'contentFit'> {
  path: string;
  size?: PhotoSize;
}

/** Fills its parent with a photo from the server. The parent carries the accessibility label. */
export function RemoteImage({ path, size = 'small', contentFit = 'cover' }: RemoteImageProps) {
  const source = useMemo(() => mediaService.getImageSource(path, size), [path, size]);
  const isOffline = useIsOffline();
  const [failedPath, setFailedPath] = useState<string>();
  return (
    <Image
      // A photo that failed is mounted again, and so requested again, after a reconnect.
      key={String(failedPath === path && isOffline)}
      accessible={false}
      accessibilityIgnoresInvertColors
      accessibilityLabel=""
      source={source}
      recyclingKey={path}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      allowDownscaling={size === 'small'}
      onError={() => setFailedPath(path)}
      style={StyleSheet.absoluteFill}
    />
  );
}
