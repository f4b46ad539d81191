import { useTranslation } from 'react-i18next';
import { SendField } from '@/components/ui/send-field';
import { MAX_LENGTH } from '@/config/limits';
import { enqueueMessage } from '@/realtime/message-queue';
import { useMessageDraftStore } from '@/state/draft-stores';
import { playSendHaptic } from '@/utils/haptics';

export function MessageInput({ conversationId }: { conversationId: string }) {
  const { t } = useTranslation();
  const text = useMessageDraftStore((drafts) => drafts[conversationId] ?? '');
  const setText = (value: string) => useMessageDraftStore.setState({ [conversationId]: value });

  function sendDraft(): void {
    enqueueMessage({ conversationId, text: text.trim() });
    setText('');
    playSendHaptic();
  }

  return (
    <SendField
      label={t('chat.message')}
      value={text}
      maxLength={MAX_LENGTH.messageText}
      onChangeText={setText}
      onSend={sendDraft}
    />
  );
}
