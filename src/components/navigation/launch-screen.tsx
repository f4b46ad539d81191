import { useTranslation } from 'react-i18next';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { Button } from '@/components/ui/button';
import { ErrorState } from '@/components/ui/error-state';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { Spinner } from '@/components/ui/spinner';
import { useMeQuery } from '@/hooks/me';
import { signOut } from '@/lifecycle/session';

/** Shown while signing in, until the first answer of GET /me. */
export function LaunchScreen() {
  const { t } = useTranslation();
  const { error, refetch } = useMeQuery();
  return (
    <Screen>
      <ScrollContent isCentered>
        {error ? (
          <ErrorState error={error} onRetry={refetch}>
            <Button variant="secondary" label={t('account.signOut')} onPress={signOut} />
          </ErrorState>
        ) : (
          <>
            <BuildingIllustration width={180} />
            <Spinner />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
