import { router } from 'expo-router';
import type { User } from '@/api/schema';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { t } from '@/i18n/i18n';
import { signOut } from '@/lifecycle/session';
import { useMessageQueueStore } from '@/state/message-queue-store';

export function confirmSignOut(): void {
  const unsentCount = useMessageQueueStore.getState().messages.length;
  showConfirmation({
    title: t('account.signOutTitle'),
    message:
      unsentCount > 0
        ? t('account.signOutUnsent', { count: unsentCount })
        : t('account.signOutMessage'),
    confirmLabel: t('account.signOut'),
    onConfirm: signOut,
  });
}

export function showAccountMenu(user: User): void {
  showMenu(t('account.title'), [
    user.displayName !== null && {
      icon: 'person',
      title: t('profile.edit'),
      onPress: () => router.navigate('/account/profile'),
    },
    { icon: 'log-out', title: t('account.signOut'), subtitle: user.email, onPress: confirmSignOut },
    {
      icon: 'trash',
      title: t('deleteAccount.title'),
      isDestructive: true,
      onPress: () => router.navigate('/account/delete'),
    },
  ]);
}
