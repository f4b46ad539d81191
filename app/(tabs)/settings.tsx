import { useTranslation } from 'react-i18next';
import { TabScreen } from '@/components/navigation/tab-screen';
import { AccountSection } from '@/components/settings/account-section';
import { BuildingSection } from '@/components/settings/building-section';
import { LinkRow } from '@/components/settings/link-row';
import { NotificationSection } from '@/components/settings/notification-section';
import { PreferencesSection } from '@/components/settings/preferences-section';
import { PrivacySection } from '@/components/settings/privacy-section';
import { Avatar } from '@/components/ui/avatar';
import { OfflineBanner } from '@/components/ui/banner';
import { RowGroup } from '@/components/ui/card';
import { ScrollContent } from '@/components/ui/screen';
import { useOwnProfile } from '@/hooks/me';
import { joinDetails } from '@/utils/text';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const profile = useOwnProfile();
  return (
    <TabScreen title={t('settings.title')}>
      <OfflineBanner message={t('offline.changes')} />
      <ScrollContent>
        {profile && (
          <RowGroup>
            <LinkRow
              leading={<Avatar profile={profile} />}
              title={profile.displayName}
              subtitle={joinDetails(profile.apartmentLabel, t('profile.edit'))}
              href="/account/profile"
            />
          </RowGroup>
        )}
        <BuildingSection />
        <NotificationSection />
        <PreferencesSection />
        <PrivacySection />
        <AccountSection />
      </ScrollContent>
    </TabScreen>
  );
}
