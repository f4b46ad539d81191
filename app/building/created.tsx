import { useTranslation } from 'react-i18next';
import { InviteCard } from '@/components/building/invite-card';
import { BrandHeader } from '@/components/navigation/brand-header';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { Button } from '@/components/ui/button';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useBuilding } from '@/hooks/me';
import { useOnboardingStore } from '@/state/onboarding-store';

export default function BuildingCreatedScreen() {
  const { t } = useTranslation();
  const buildingName = useBuilding()?.name;
  return (
    <Screen>
      <BrandHeader />
      <ScrollContent>
        <BuildingIllustration width={236} litWindowIndexes={[1, 4, 7, 10, 12]} />
        <ScreenIntro
          isCentered
          title={t('building.createdTitle')}
          message={t('building.createdMessage', { building: buildingName })}
          emphasis={buildingName}
        />
        <InviteCard />
        <Button
          className="mt-auto"
          label={t('building.openFeed')}
          onPress={() => void useOnboardingStore.setState({ isNewBuilding: false })}
        />
      </ScrollContent>
    </Screen>
  );
}
