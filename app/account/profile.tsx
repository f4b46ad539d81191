import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { ProfileForm } from '@/components/profile/profile-form';
import { Screen } from '@/components/ui/screen';
import { useMeQuery } from '@/hooks/me';
import { useGoBack } from '@/hooks/use-app-stage';

export default function EditProfileScreen() {
  const { t } = useTranslation();
  const user = useMeQuery().data?.user;
  const goBack = useGoBack();
  return (
    <Screen>
      <StackHeader title={t('profile.edit')} />
      {user && <ProfileForm user={user} submitLabel={t('common.save')} onSaved={goBack} />}
    </Screen>
  );
}
