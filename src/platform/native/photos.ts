import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { PhotoAdapter } from '../adapters';
import { pickImages, resizeImage } from './photo-picker';

// The system can empty the cache directory while a photo waits in a draft or in the queue.
const getDirectory = () => new Directory(Paths.document, 'photos');
const getFile = (fileName: string) => new File(getDirectory(), fileName);

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export const photos: PhotoAdapter = {
  async pickPhotos(source, maxCount) {
    const assets = await pickImages(source, maxCount);
    if (assets === 'denied') return assets;

    getDirectory().create({ idempotent: true });
    const fileNames: string[] = [];
    // One at a time, because each decoded photo takes tens of megabytes.
    for (const asset of assets) {
      const file = new File(await resizeImage(asset));
      await file.move(getDirectory());
      fileNames.push(file.name);
      // asset.uri is the picker's own copy, which still has the original's metadata.
      deleteFile(new File(asset.uri));
    }
    return fileNames;
  },

  getUri: (fileName) => getFile(fileName).uri,

  async createUploadPart(fileName) {
    const file = getFile(fileName);
    if (!file.exists) throw new Error(`Photo file ${fileName} does not exist`);
    // React Native's FormData reads a file from this descriptor; it does not accept a Blob.
    return { uri: file.uri, name: fileName, type: file.type } as unknown as Blob;
  },

  deleteAllExcept(fileNames) {
    const directory = getDirectory();
    if (!directory.exists) return;
    for (const entry of directory.list()) {
      if (!fileNames.includes(entry.name)) entry.delete();
    }
  },

  deletePhoto: (fileName) => deleteFile(getFile(fileName)),

  async clearImageCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
