import { ApiError } from '@/api/api-error';
import { getAuthorizationHeaders, sendRequest } from '@/api/http-client';
import type { operations, Photo } from '@/api/schema';
import { getAdapters, getApiUrl } from '@/config/runtime';

const UPLOAD_TIMEOUT_MS = 120_000;

export type PhotoSize = NonNullable<operations['getPhoto']['parameters']['query']>['size'];
type Purpose = NonNullable<
  operations['uploadPhoto']['requestBody']['content']['multipart/form-data']['purpose']
>;

export const mediaService = {
  /** onProgress receives the sent fraction, from 0 to 1. */
  async uploadPhoto(fileName: string, purpose: Purpose, onProgress?: (fraction: number) => void) {
    const filePart = await getAdapters()
      .photos.createUploadPart(fileName)
      .catch(() => Promise.reject(new ApiError('unsupported_photo')));
    const formData = new FormData();
    formData.append('purpose', purpose);
    formData.append('file', filePart);
    return sendRequest<Photo>({
      method: 'post',
      url: '/media',
      data: formData,
      timeout: UPLOAD_TIMEOUT_MS,
      onUploadProgress: (event) => onProgress?.(Math.min(event.progress ?? 0, 1)),
    });
  },

  getImageSource: (path: string, size: PhotoSize) => ({
    uri: `${getApiUrl()}/media/${path}?size=${size}`,
    headers: getAuthorizationHeaders(),
  }),
};
