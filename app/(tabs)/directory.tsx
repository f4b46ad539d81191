import { useTranslation } from 'react-i18next';
import { ResidentSearch } from '@/components/directory/resident-search';
import { TabScreen } from '@/components/navigation/tab-screen';
import { OfflineBanner } from '@/components/ui/banner';
import { useResidentsQuery } from '@/hooks/members';

export default function DirectoryScreen() {
  const { t } = useTranslation();
  const residents = useResidentsQuery().data;
  return (
    <TabScreen
      title={t('directory.title')}
      overline={residents && t('directory.count', { count: residents.length })}
    >
      <OfflineBanner />
      <ResidentSearch />
    </TabScreen>
  );
}
