import type { AvatarProfile } from '@/components/ui/avatar';
import { showConfirmation, type MenuItem } from '@/components/ui/sheets';
import { setBlocked } from '@/hooks/blocks';
import { t } from '@/i18n/i18n';

/** Returns the row that blocks or unblocks a neighbor. */
export function getBlockItem({ userId, displayName }: AvatarProfile, isBlocked: boolean): MenuItem {
  if (isBlocked)
    return {
      icon: 'lock-open',
      title: t('blocks.unblock'),
      onPress: () => setBlocked(userId, false),
    };
  return {
    icon: 'ban',
    title: t('blocks.block'),
    isDestructive: true,
    onPress: () =>
      showConfirmation({
        title: t('blocks.blockTitle', { name: displayName }),
        message: t('blocks.blockMessage'),
        confirmLabel: t('blocks.block'),
        onConfirm: () => setBlocked(userId, true),
      }),
  };
}
