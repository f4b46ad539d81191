import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getAdapters } from '@/config/runtime';
import { useBuilding } from '@/hooks/me';
import { CARD_GRADIENT } from '@/theme/artwork';
import { copyText } from '@/utils/clipboard';
import { formatInviteCode } from '@/utils/text';

export function InviteCard() {
  const { t } = useTranslation();
  const building = useBuilding();
  if (!building?.inviteCode) return null;

  const { inviteCode, name } = building;
  const code = formatInviteCode(inviteCode);
  const shareInvitation = () =>
    getAdapters().sharing.shareText(t('invite.shareText', { building: name, code }));

  return (
    <Gradient colors={CARD_GRADIENT} className="gap-2 rounded-card p-4">
      <Touchable
        accessibilityLabel={t('invite.copyCode', { code: [...inviteCode].join(' ') })}
        onPress={() => copyText(inviteCode)}
      >
        <View className="flex-row items-center justify-between">
          <Text variant="caption" color="on-primary">
            {t('invite.code')}
          </Text>
          <Icon name="copy-outline" color="on-primary" size={18} />
        </View>
        <Text variant="code" color="on-primary">
          {code}
        </Text>
      </Touchable>
      <View className="flex-row flex-wrap gap-2">
        <Button
          isCompact
          variant="onGradient"
          icon="share-outline"
          label={t('invite.share')}
          onPress={shareInvitation}
        />
      </View>
    </Gradient>
  );
}
