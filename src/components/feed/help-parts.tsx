import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Post } from '@/api/schema';
import { openChat } from '@/components/chat/open-chat';
import { Button } from '@/components/ui/button';
import { Tag } from '@/components/ui/tag';
import { setHelpResolved } from '@/hooks/post-mutations';
import { useIsSelf } from '@/hooks/use-is-self';
import { getProfile } from '@/utils/people';

interface HelpProps {
  post: Post;
  kind: 'helpRequest' | 'helpOffer';
}

export function HelpTags({ post, kind }: HelpProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Tag icon={kind === 'helpRequest' ? 'hand-left' : 'gift'} label={t(`help.tag.${kind}`)} />
      {post.resolvedAt !== null && (
        <Tag icon="checkmark-circle" color="success" label={t('help.resolved')} />
      )}
    </View>
  );
}

export function HelpButton({ post, kind }: HelpProps) {
  const { t } = useTranslation();
  const isAuthor = useIsSelf(post.author);
  const author = getProfile(post.author);
  if (post.resolvedAt || !author) return null;
  if (isAuthor)
    return (
      <Button
        variant="secondary"
        icon="checkmark"
        label={t('help.resolve')}
        onPress={() => setHelpResolved(post.id, true)}
      />
    );
  return (
    <Button
      icon="chatbubble"
      label={t(`help.respond.${kind}`)}
      onPress={() => openChat(author.userId)}
    />
  );
}
