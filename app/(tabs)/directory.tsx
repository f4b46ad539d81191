import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ResidentSearch } from '@/components/directory/resident-search';
import { TabScreen } from '@/components/navigation/tab-screen';
import { OfflineBanner } from '@/components/ui/banner';
import { IconButton } from '@/components/ui/icon-button';
import { useResidentsQuery } from '@/hooks/members';

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const residents = useResidentsQuery().data;
  return (
    <TabScreen
      title={t('directory.title')}
      actions={
        <IconButton
          icon="information-circle-outline"
          label={t('info.title')}
          onPress={() => router.navigate('/building/info')}
        />
      }
      overline={residents && t('directory.count', { count: residents.length })}
    >
      <OfflineBanner />
      <ResidentSearch />
    </TabScreen>
  );
}
