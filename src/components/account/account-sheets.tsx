import { router } from 'expo-router';
import type { User } from '@/api/schema';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { Spinner } from '@/components/ui/spinner';
import { deleteOtherSessions, shareExport } from '@/hooks/privacy';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/i18n/i18n';
import { signOut } from '@/lifecycle/session';
import { DownloadError } from '@/platform/download-error';
import { useExportStore } from '@/state/export-store';
import { useMessageQueueStore } from '@/state/message-queue-store';
import { showToast } from '@/state/overlay-store';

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

export async function downloadData(): Promise<void> {
  if (useExportStore.getState().isDownloading) return;
  useExportStore.setState({ isDownloading: true });
  try {
    await shareExport();
  } catch (error) {
    const isRateLimited = error instanceof DownloadError && error.status === 429;
    showToast(t(isRateLimited ? 'errors.rate_limited' : 'account.exportFailed'), 'error');
  }
  useExportStore.setState({ isDownloading: false });
}

function DownloadSpinner() {
  const isDownloading = useExportStore((state) => state.isDownloading);
  useAnnouncement(isDownloading ? t('common.loading') : undefined);
  return isDownloading ? <Spinner /> : null;
}

export function confirmOtherSignOut(): void {
  showConfirmation({
    title: t('account.signOutOthersTitle'),
    message: t('account.signOutOthersMessage'),
    confirmLabel: t('account.signOutOthers'),
    onConfirm: () => deleteOtherSessions().then(() => showToast(t('account.signedOutOthers'))),
  });
}

export function showAccountMenu(user: User): void {
  showMenu(t('account.title'), [
    user.displayName !== null && {
      icon: 'person',
      title: t('profile.edit'),
      onPress: () => router.navigate('/account/profile'),
    },
    {
      icon: 'language',
      title: t('language.title'),
      onPress: () => router.navigate('/preferences/language'),
    },
    {
      icon: 'accessibility',
      title: t('appearance.title'),
      onPress: () => router.navigate('/preferences/appearance'),
    },
    {
      icon: 'download',
      title: t('account.export'),
      trailing: <DownloadSpinner />,
      keepsMenuOpen: true,
      onPress: downloadData,
    },
    {
      icon: 'shield-checkmark',
      title: t('privacy.title'),
      onPress: () => router.navigate('/privacy'),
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
