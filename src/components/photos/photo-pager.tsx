import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import type { Photo } from '@/api/schema';
import { PageIndicator } from './page-indicator';
import { getListAspectRatio, PhotoTile } from './photo-tile';

export function PhotoPager({ photos }: { photos: Photo[] }) {
  const [pageWidth, setPageWidth] = useState(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [firstPhoto] = photos;
  if (!firstPhoto) return null;
  const aspectRatio = getListAspectRatio(firstPhoto);
  return (
    <View
      className="w-full overflow-hidden rounded-field"
      style={{ aspectRatio, backgroundColor: firstPhoto.color }}
      onLayout={(event) => setPageWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {photos.map((photo, index) => (
          <View key={photo.path} style={{ width: pageWidth, aspectRatio }}>
            <PhotoTile photos={photos} index={index} />
          </View>
        ))}
      </ScrollView>
      <PageIndicator pageIndex={pageIndex} pageCount={photos.length} />
    </View>
  );
}
