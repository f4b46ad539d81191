import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { DraftPhoto } from '@/components/photos/local-photo';
import { getPhotoSourceItems, pickPhotos } from '@/components/photos/pick-photos';
import { IconButton } from '@/components/ui/icon-button';
import { SendField } from '@/components/ui/send-field';
import { showMenu } from '@/components/ui/sheets';
import { MAX_LENGTH } from '@/config/limits';
import { getAdapters } from '@/config/runtime';
import type { PhotoSource } from '@/platform/adapters';
import { enqueueMessage } from '@/realtime/message-queue';
import { takeMessageDraft, updateMessageDraft, useMessageDraftStore } from '@/state/draft-stores';
import { isQueueFull } from '@/state/message-queue-store';
import { showToast } from '@/state/overlay-store';
import { playSendHaptic } from '@/utils/haptics';
import { MessageQuote } from './message-quote';

export function MessageInput({
  conversationId,
  neighborName,
}: {
  conversationId: string;
  neighborName: string;
}) {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const {
    text = '',
    localPhoto,
    replyToMessageId,
  } = useMessageDraftStore((drafts) => drafts[conversationId]) ?? {};

  useEffect(() => {
    if (replyToMessageId) inputRef.current?.focus();
  }, [replyToMessageId]);

  async function attachPhoto(source: PhotoSource): Promise<void> {
    const [photo] = await pickPhotos(source, 1);
    if (!photo) return;
    updateMessageDraft(conversationId, { localPhoto: photo });
    if (localPhoto) getAdapters().photos.deletePhoto(localPhoto.fileName);
  }

  function sendDraft(): void {
    if (isQueueFull()) {
      showToast(t('chat.queueFull'), 'error');
      return;
    }
    // A double tap finds no draft the second time.
    const draft = takeMessageDraft(conversationId);
    if (!draft) return;
    enqueueMessage({ ...draft, conversationId, text: draft.text?.trim() });
    playSendHaptic();
  }

  return (
    <>
      {replyToMessageId !== undefined && (
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <MessageQuote
              conversationId={conversationId}
              messageId={replyToMessageId}
              neighborName={neighborName}
            />
          </View>
          <IconButton
            icon="close"
            variant="plain"
            label={t('chat.cancelReply')}
            onPress={() => updateMessageDraft(conversationId, { replyToMessageId: undefined })}
          />
        </View>
      )}
      {localPhoto && (
        <DraftPhoto
          photo={localPhoto}
          size={84}
          removeLabel={t('photos.remove')}
          onRemove={() => updateMessageDraft(conversationId, { localPhoto: undefined })}
        />
      )}
      <SendField
        ref={inputRef}
        label={t('chat.message')}
        value={text}
        maxLength={MAX_LENGTH.messageText}
        hasAttachment={localPhoto !== undefined}
        leading={
          <IconButton
            icon="image-outline"
            label={t('photos.add')}
            onPress={() => showMenu(t('photos.add'), getPhotoSourceItems(attachPhoto))}
          />
        }
        onChangeText={(value) => updateMessageDraft(conversationId, { text: value })}
        onSend={sendDraft}
      />
    </>
  );
}
