import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '@/components/navigation/brand-header';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { Button } from '@/components/ui/button';
import { Gradient } from '@/components/ui/gradient';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { Text } from '@/components/ui/text';
import { useBuilding } from '@/hooks/me';
import { useGoBack } from '@/hooks/use-app-stage';
import { useOnboardingStore } from '@/state/onboarding-store';
import { CARD_GRADIENT } from '@/theme/artwork';
import { compactCode, formatInviteCode } from '@/utils/text';

export default function InvitationScreen() {
  const { t } = useTranslation();
  const inviteCode = formatInviteCode(compactCode(useLocalSearchParams<{ code: string }>().code));
  const hasBuilding = Boolean(useBuilding());
  const goBack = useGoBack();

  useEffect(() => {
    if (!hasBuilding) useOnboardingStore.setState({ inviteCode });
  }, [hasBuilding, inviteCode]);

  return (
    <Screen>
      <BrandHeader />
      <ScrollContent>
        <BuildingIllustration width={236} litWindowIndexes={[0, 2, 5, 7, 8, 10, 15]} />
        <ScreenIntro
          isCentered
          title={t('invitation.title')}
          message={t(hasBuilding ? 'errors.membership_exists' : 'invitation.intro')}
        />
        <Gradient accessible colors={CARD_GRADIENT} className="items-center rounded-card p-4">
          <Text variant="caption" color="on-primary">
            {t('invite.code')}
          </Text>
          <Text variant="code" color="on-primary">
            {inviteCode}
          </Text>
        </Gradient>
        <Button className="mt-auto" label={t('common.continue')} onPress={goBack} />
      </ScrollContent>
    </Screen>
  );
}
