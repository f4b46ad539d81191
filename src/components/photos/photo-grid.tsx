import { View } from 'react-native';
import type { Photo } from '@/api/schema';
import { getListAspectRatio, PhotoTile } from './photo-tile';

/** By photo count: the photo indexes of each column, and the shape of the whole grid. */
const LAYOUTS: Record<number, { columns: number[][]; aspectRatio?: number }> = {
  1: { columns: [[0]] },
  2: { columns: [[0], [1]], aspectRatio: 2 },
  3: { columns: [[0], [1, 2]], aspectRatio: 1.45 },
  4: {
    columns: [
      [0, 2],
      [1, 3],
    ],
    aspectRatio: 1.3,
  },
};

export function PhotoGrid({ photos }: { photos: Photo[] }) {
  const [firstPhoto] = photos;
  const layout = LAYOUTS[photos.length];
  if (!firstPhoto || !layout) return null;
  return (
    <View
      className="w-full flex-row gap-[3px] overflow-hidden rounded-field"
      style={{ aspectRatio: layout.aspectRatio ?? getListAspectRatio(firstPhoto) }}
    >
      {layout.columns.map((indexes, columnIndex) => (
        <View key={columnIndex} className="flex-1 gap-[3px]">
          {indexes.map((index) => (
            <PhotoTile key={index} photos={photos} index={index} />
          ))}
        </View>
      ))}
    </View>
  );
}
