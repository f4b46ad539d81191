import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { showAccountMenu } from '@/components/account/account-sheets';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { useMeQuery } from '@/hooks/me';

/** The header of the screens before the tabs. Once signed in, it has the account menu. */
export function BrandHeader() {
  const { t } = useTranslation();
  const user = useMeQuery().data?.user;
  return (
    <View className="min-h-[70px] flex-row items-center justify-between px-4">
      <Text variant="subtitle" color="link">
        {t('common.wordmark')}
      </Text>
      {user && (
        <IconButton
          icon="person-circle-outline"
          label={t('account.title')}
          onPress={() => showAccountMenu(user)}
        />
      )}
    </View>
  );
}
