import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { isTransientError } from '@/api/api-error';
import { ResendButton } from '@/components/auth/resend-button';
import { BrandHeader } from '@/components/navigation/brand-header';
import { LaunchScreen } from '@/components/navigation/launch-screen';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { useGoBack } from '@/hooks/use-app-stage';
import { verifySignIn } from '@/lifecycle/sign-in';
import { useOnboardingStore } from '@/state/onboarding-store';

export default function VerifyScreen() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const email = useOnboardingStore((state) => state.email);
  const goBack = useGoBack();
  const { mutate: verifyToken, error } = useMutation({ mutationFn: verifySignIn });

  useEffect(() => verifyToken({ token }), [verifyToken, token]);

  if (!error) return <LaunchScreen />;
  const backButton = (
    <Button variant="secondary" label={t('signIn.backToSignIn')} onPress={goBack} />
  );
  return (
    <Screen>
      <BrandHeader />
      <ScrollContent isCentered>
        {isTransientError(error) ? (
          <ErrorState error={error} onRetry={() => verifyToken({ token })}>
            {backButton}
          </ErrorState>
        ) : (
          <EmptyState
            icon="hourglass"
            title={t('signIn.expiredTitle')}
            message={t('errors.link_expired')}
          >
            {email ? (
              <>
                <ResendButton onSent={() => router.dismissTo('/auth/check-inbox')} />
                {backButton}
              </>
            ) : (
              <Button label={t('signIn.resend')} onPress={goBack} />
            )}
          </EmptyState>
        )}
      </ScrollContent>
    </Screen>
  );
}
