import { clamp } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Button, type ButtonProps } from '@/components/ui/button';
import { RESEND_INTERVAL_SECONDS } from '@/config/limits';
import { useNow } from '@/hooks/use-now';
import { requestSignInLink } from '@/lifecycle/sign-in';
import { useOnboardingStore } from '@/state/onboarding-store';
import { showToast } from '@/state/overlay-store';

export function ResendButton({
  variant,
  onSent,
}: Pick<ButtonProps, 'variant'> & { onSent?: () => void }) {
  const { t } = useTranslation();
  const { email, resendAt } = useOnboardingStore();
  const now = useNow(1000);
  const seconds = clamp(Math.ceil((resendAt - now) / 1000), 0, RESEND_INTERVAL_SECONDS);

  async function resendLink(): Promise<void> {
    await requestSignInLink(email);
    showToast(t('signIn.linkResent'));
    onSent?.();
  }

  return (
    <Button
      variant={variant}
      label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
      isDisabled={seconds > 0}
      onPress={resendLink}
    />
  );
}
