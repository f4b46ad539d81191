import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Resident } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Gradient } from '@/components/ui/gradient';
import { LinkedText } from '@/components/ui/linked-text';
import { Tag } from '@/components/ui/tag';
import { Text } from '@/components/ui/text';
import { HERO_GRADIENT } from '@/theme/artwork';

export function ProfileCard({ resident }: { resident: Resident }) {
  const { t } = useTranslation();
  return (
    <View className="overflow-hidden rounded-card bg-card">
      <Gradient colors={HERO_GRADIENT} className="h-24" />
      <View className="-mt-16 gap-3 px-4 pb-5">
        <View className="self-center rounded-full bg-card p-1">
          <Avatar size={112} profile={resident} />
        </View>
        <Text accessibilityRole="header" variant="subtitle" className="text-center">
          {resident.displayName}
        </Text>
        <View className="flex-row flex-wrap justify-center gap-2">
          <Tag icon="home" label={t('people.apartment', { label: resident.apartmentLabel })} />
          {resident.role === 'admin' && <Tag icon="key" label={t('people.admin')} />}
        </View>
        {resident.bio ? (
          <LinkedText text={resident.bio} color="foreground-secondary" className="text-center" />
        ) : null}
      </View>
    </View>
  );
}
