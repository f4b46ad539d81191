import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { runAction } from './actions';
import { createPhoto } from './factories';
import { fakeAdapters, localPhotoFiles } from './fake-adapters';
import { fakeApi } from './fake-api';

const getFileName = (formData?: FormData) => (formData?.get('file') as File).name;

/** Makes the next use of the picker return fileNames. */
export function setPickedPhotos(fileNames: string[]): void {
  fakeAdapters.photos.pickPhotos.mockImplementationOnce(async () => {
    for (const fileName of fileNames) localPhotoFiles.add(fileName);
    return fileNames;
  });
}

/** Stores each upload at `uploads/<file name>`. onUpload settles before the response is sent. */
export function acceptUploads(onUpload?: () => unknown): void {
  fakeApi.setHandler('POST /media', async ({ formData }) => {
    await onUpload?.();
    return createPhoto({ path: `uploads/${getFileName(formData)}` });
  });
}

/** Returns the file name of each upload request, including the failed ones. */
export function getUploadedFileNames(): string[] {
  return fakeApi.getRequests('POST /media').map(({ formData }) => getFileName(formData));
}

export function reportUploadProgress(fraction: number): Promise<void> {
  return runAction(() => fakeApi.getRequests('POST /media').at(-1)?.reportProgress(fraction));
}

/** Images have no role, because their parent carries the label, so they are found by type. */
export function getImageSources(): unknown[] {
  return screen.UNSAFE_queryAllByType(Image).map((image) => image.props.source);
}

export function createImageSource(path: string, size: 'small' | 'full') {
  return {
    uri: `https://palier.test/media/${path}?size=${size}`,
    headers: { Authorization: 'Bearer session-token' },
  };
}
