import { useTranslation } from 'react-i18next';
import type { NotificationPrefs } from '@/api/schema';
import { RowSection } from '@/components/ui/section';
import { SwitchRow } from '@/components/ui/switch-row';
import { setNotificationPref, useMeQuery } from '@/hooks/me';
import { showErrorToast } from '@/state/overlay-store';

export function NotificationSection() {
  const { t } = useTranslation();
  const prefs = useMeQuery().data?.notificationPrefs;
  if (!prefs) return null;

  const bindToggle = (toggle: keyof NotificationPrefs) => ({
    title: t(`notifications.${toggle}`),
    value: prefs[toggle],
    onChange: (isEnabled: boolean) =>
      void setNotificationPref(toggle, isEnabled).catch(showErrorToast),
  });

  return (
    <RowSection title={t('notifications.title')}>
      <SwitchRow icon="chatbubble" {...bindToggle('messages')} />
      <SwitchRow icon="newspaper" {...bindToggle('posts')} />
      <SwitchRow icon="mail" subtitle={t('notifications.mailHint')} {...bindToggle('mail')} />
    </RowSection>
  );
}
