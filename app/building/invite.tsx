import { useTranslation } from 'react-i18next';
import { InviteCard } from '@/components/building/invite-card';
import { StackHeader } from '@/components/navigation/stack-header';
import { Banner } from '@/components/ui/banner';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';

export default function InviteScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <StackHeader title={t('invite.title')} />
      <ScrollContent>
        <BuildingIllustration width={220} litWindowIndexes={[0, 2, 5, 7, 8, 10, 15]} />
        <ScreenIntro isCentered title={t('invite.headline')} message={t('invite.intro')} />
        <InviteCard />
        <Banner icon="shield-checkmark" message={t('invite.approvalNotice')} />
      </ScrollContent>
    </Screen>
  );
}
