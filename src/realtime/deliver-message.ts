import { hasErrorCode } from '@/api/api-error';
import { cacheNewMessage } from '@/hooks/messages';
import { conversationService } from '@/services/conversation-service';
import { mediaService } from '@/services/media-service';
import {
  findQueuedMessage,
  updateQueuedMessage,
  type QueuedMessage,
} from '@/state/message-queue-store';
import { useUploadProgressStore } from '@/state/upload-progress-store';

async function uploadPhoto(messageId: string, fileName: string): Promise<void> {
  const setProgress = (fraction?: number) =>
    useUploadProgressStore.setState({ [messageId]: fraction });
  setProgress(0);
  const { path } = await mediaService
    .uploadPhoto(fileName, 'message', setProgress)
    .finally(() => setProgress(undefined));
  updateQueuedMessage(messageId, { localPhoto: { fileName, uploadedPath: path } });
}

/** Reuses the queued id, so that the server deduplicates a retry after a lost acknowledgement. */
async function sendQueuedMessage(id: string): Promise<void> {
  // The queue can have been cleared during the upload.
  const queuedMessage = findQueuedMessage(id);
  if (!queuedMessage) return;
  const { conversationId, text, localPhoto, replyToMessageId } = queuedMessage;
  const { message } = await conversationService.sendMessage({
    id,
    conversationId,
    text,
    replyToMessageId,
    photoPath: localPhoto?.uploadedPath,
  });
  cacheNewMessage(message);
}

/** Makes one attempt. On success, the server's copy replaces the queued message. */
export async function deliverMessage({ id, localPhoto }: QueuedMessage): Promise<void> {
  if (localPhoto && !localPhoto.uploadedPath) await uploadPhoto(id, localPhoto.fileName);
  try {
    await sendQueuedMessage(id);
  } catch (error) {
    if (!localPhoto || !hasErrorCode(error, 'media_not_found')) throw error;
    await uploadPhoto(id, localPhoto.fileName);
    await sendQueuedMessage(id);
  }
}
