import { randomUUID } from 'expo-crypto';
import type { PhotoAdapter } from '@/platform/adapters';
import { pickImages, resizeImage } from '@/platform/native/photo-picker';
import { createStore, del, entries, set } from 'idb-keyval';

const photoStore = createStore('palier', 'photos');
/** The object URL of each stored photo, by file name. */
const photoUris = new Map<string, string>();

/** Must finish before the first screen renders, because getUri is synchronous. */
export async function loadBrowserPhotos(): Promise<void> {
  for (const [fileName, blob] of await entries<string, Blob>(photoStore)) {
    photoUris.set(fileName, URL.createObjectURL(blob));
  }
}

const readBlob = async (uri: string) => (await fetch(uri)).blob();

function deletePhoto(fileName: string): void {
  photoUris.delete(fileName);
  void del(fileName, photoStore);
}

export const browserPhotos: PhotoAdapter = {
  async pickPhotos(source, maxCount) {
    const assets = await pickImages(source, maxCount);
    if (assets === 'denied') return assets;
    return Promise.all(
      assets.map(async (asset) => {
        const fileName = randomUUID();
        const uri = await resizeImage(asset);
        await set(fileName, await readBlob(uri), photoStore);
        photoUris.set(fileName, uri);
        return fileName;
      }),
    );
  },
  getUri: (fileName) => photoUris.get(fileName) ?? '',
  async createUploadPart(fileName) {
    const uri = photoUris.get(fileName);
    if (!uri) throw new Error(`Photo file ${fileName} does not exist`);
    return readBlob(uri);
  },
  deleteAllExcept(fileNames) {
    [...photoUris.keys()].filter((fileName) => !fileNames.includes(fileName)).forEach(deletePhoto);
  },
  deletePhoto,
  // The server forbids the browser to cache photos.
  clearImageCache: async () => {},
};
