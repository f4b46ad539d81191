import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { showConfirmation, showMenu } from '@/components/ui/sheets';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { getAdapters, getApiUrl } from '@/config/runtime';
import { printPoster, regenerateInviteCode, sharePoster } from '@/hooks/building';
import { useBuilding } from '@/hooks/me';
import { CARD_GRADIENT } from '@/theme/artwork';
import { copyText } from '@/utils/clipboard';
import { formatInviteCode } from '@/utils/text';

export function InviteCard({ canRegenerate }: { canRegenerate?: boolean }) {
  const { t } = useTranslation();
  const building = useBuilding();
  if (!building?.inviteCode) return null;

  const { inviteCode, name } = building;
  const code = formatInviteCode(inviteCode);
  const shareInvitation = () =>
    getAdapters().sharing.shareText(
      t('invite.shareText', { building: name, code, url: `${getApiUrl()}/invite/${inviteCode}` }),
    );

  const showPosterMenu = () =>
    showMenu(t('invite.posterTitle'), [
      { icon: 'print', title: t('invite.print'), onPress: printPoster },
      { icon: 'document', title: t('invite.sharePdf'), onPress: sharePoster },
    ]);

  const confirmRegeneration = () =>
    showConfirmation({
      title: t('invite.regenerateTitle'),
      message: t('invite.regenerateMessage'),
      confirmLabel: t('invite.regenerateConfirm'),
      onConfirm: regenerateInviteCode,
    });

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
        <Button
          isCompact
          variant="onGradient"
          icon="qr-code-outline"
          label={t('invite.poster')}
          onPress={showPosterMenu}
        />
        {canRegenerate && (
          <Button
            isCompact
            variant="onGradient"
            icon="refresh"
            label={t('invite.regenerate')}
            onPress={confirmRegeneration}
          />
        )}
      </View>
    </Gradient>
  );
}
