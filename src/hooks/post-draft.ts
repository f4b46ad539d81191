import { isEqual } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { hasErrorCode } from '@/api/api-error';
import type { Post, PostRequest } from '@/api/schema';
import { mediaService } from '@/services/media-service';
import { postService } from '@/services/post-service';
import { usePostDraftStore } from '@/state/draft-stores';
import { deleteUnusedPhotos } from '@/storage/local-photos';
import { resetStore } from '@/storage/persisted-store';
import type { PostContent } from '@/utils/post-draft-rules';
import { deletePost } from './post-mutations';
import { cacheNewPost } from './posts';

export interface UploadProgress {
  photoIndex: number;
  photoCount: number;
  /** The sent fraction of all photos, from 0 to 1. */
  fraction: number;
}

type ProgressListener = (progress: UploadProgress) => void;

export function discardPostDraft(): void {
  resetStore(usePostDraftStore);
  deleteUnusedPhotos();
}

/** Uploads the draft's photos that have no uploadedPath, and returns the paths of all of them. */
async function uploadMissingPhotos(onProgress: ProgressListener): Promise<string[]> {
  const { photos } = usePostDraftStore.getState();
  for (const [photoIndex, { fileName, uploadedPath }] of photos.entries()) {
    if (uploadedPath) continue;
    const reportProgress = (fraction: number) =>
      onProgress({
        photoIndex,
        photoCount: photos.length,
        fraction: (photoIndex + fraction) / photos.length,
      });
    reportProgress(0);
    const { path } = await mediaService.uploadPhoto(fileName, 'post', reportProgress);
    usePostDraftStore.setState((draft) => ({
      photos: draft.photos.map((photo) =>
        photo.fileName === fileName ? { fileName, uploadedPath: path } : photo,
      ),
    }));
  }
  return usePostDraftStore.getState().photos.flatMap((photo) => photo.uploadedPath ?? []);
}

/**
 * Repeats the last request if the draft is unchanged, so that a retry cannot post twice. Otherwise
 * deletes the post that the last request may have created, since the changed draft replaces it.
 */
async function prepareRequest(content: Omit<PostRequest, 'id'>): Promise<PostRequest> {
  const { lastRequest } = usePostDraftStore.getState();
  if (lastRequest) {
    if (isEqual(lastRequest, { ...content, id: lastRequest.id })) return lastRequest;
    await deletePost(lastRequest.id).catch((error: unknown) => {
      if (!hasErrorCode(error, 'not_found')) throw error;
    });
  }
  const request = { ...content, id: randomUUID() };
  usePostDraftStore.setState({ lastRequest: request });
  return request;
}

async function sendDraft(content: PostContent, onProgress: ProgressListener): Promise<Post> {
  const photoPaths = await uploadMissingPhotos(onProgress);
  return postService.publishPost(await prepareRequest({ ...content, photoPaths }));
}

export async function publishPostDraft(
  content: PostContent,
  onProgress: ProgressListener,
): Promise<void> {
  const post = await sendDraft(content, onProgress).catch((error: unknown) => {
    // The uploads have expired, or the post of the last request has been deleted.
    if (!hasErrorCode(error, 'media_not_found', 'id_conflict')) throw error;
    usePostDraftStore.setState(({ photos }) => ({
      lastRequest: null,
      photos: photos.map(({ fileName }) => ({ fileName })),
    }));
    return sendDraft(content, onProgress);
  });
  cacheNewPost(post);
  discardPostDraft();
}
