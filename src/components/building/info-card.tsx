import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { InfoEntry } from '@/api/schema';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { LinkedText } from '@/components/ui/linked-text';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { Text } from '@/components/ui/text';
import { getTextMenuItems } from '@/components/ui/text-menu-items';
import { deleteInfoEntry } from '@/hooks/info';
import { useIsAdmin } from '@/hooks/me';
import { joinLabels } from '@/utils/text';

export function InfoCard({ entry }: { entry: InfoEntry }) {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();

  const confirmDeletion = () =>
    showConfirmation({
      title: t('info.deleteTitle'),
      message: t('info.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => deleteInfoEntry(entry.id),
    });

  const showEntryMenu = () =>
    showMenu(entry.title, [
      isAdmin && {
        icon: 'create',
        title: t('info.edit'),
        onPress: () => router.navigate(`/building/info/${entry.id}`),
      },
      ...getTextMenuItems(entry.text),
      isAdmin && {
        icon: 'trash',
        title: t('common.delete'),
        isDestructive: true,
        onPress: confirmDeletion,
      },
    ]);

  return (
    <Card role="article">
      <View className="-my-2.5 -mr-2 flex-row items-center">
        <Text accessibilityRole="header" variant="heading" className="flex-1 py-2.5">
          {entry.title}
        </Text>
        <IconButton
          icon="ellipsis-horizontal"
          variant="plain"
          label={joinLabels(t('common.options'), entry.title)}
          onPress={showEntryMenu}
        />
      </View>
      <LinkedText selectable text={entry.text} color="foreground-secondary" />
    </Card>
  );
}
