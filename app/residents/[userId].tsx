import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { ProfileView } from '@/components/profile/profile-view';
import { OfflineBanner } from '@/components/ui/banner';
import { NotFoundState } from '@/components/ui/not-found-state';
import { QueryContent } from '@/components/ui/query-content';
import { Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { useResidentsQuery } from '@/hooks/members';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useResidentsQuery();
  return (
    <Screen>
      <StackHeader title={t('profile.title')} />
      <OfflineBanner />
      <QueryContent query={query} skeleton={<CardsSkeleton cardCount={1} />}>
        {(residents) => {
          const resident = residents.find((entry) => entry.userId === userId);
          return resident ? (
            <ProfileView resident={resident} />
          ) : (
            <NotFoundState title={t('profile.notFound')} />
          );
        }}
      </QueryContent>
    </Screen>
  );
}
