import { useTranslation } from 'react-i18next';
import { BrandHeader } from '@/components/navigation/brand-header';
import { ProfileForm } from '@/components/profile/profile-form';
import { Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useMeQuery } from '@/hooks/me';

export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useMeQuery().data?.user;
  return (
    <Screen>
      <BrandHeader />
      {user && (
        <ProfileForm user={user} submitLabel={t('common.continue')}>
          <ScreenIntro title={t('profile.setupTitle')} message={t('profile.setupIntro')} />
        </ProfileForm>
      )}
    </Screen>
  );
}
