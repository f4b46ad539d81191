import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JoinRequest } from '@/api/schema';
import { Avatar } from '@/components/ui/avatar';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { showConfirmation } from '@/components/ui/sheets';
import { Text } from '@/components/ui/text';
import { decideJoinRequest } from '@/hooks/members';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/state/overlay-store';
import { formatAge } from '@/utils/dates';
import { playSuccessHaptic } from '@/utils/haptics';
import { joinDetails, joinLabels } from '@/utils/text';

export function JoinRequestCard({ request }: { request: JoinRequest }) {
  const { t } = useTranslation();
  const now = useNow();
  const name = request.displayName;

  async function approveRequest(): Promise<void> {
    await decideJoinRequest(request.id, 'approve');
    playSuccessHaptic();
    showToast(t('members.approved', { name }));
  }

  const confirmRejection = () =>
    showConfirmation({
      title: t('members.rejectTitle', { name }),
      message: t('members.rejectMessage'),
      confirmLabel: t('members.reject'),
      onConfirm: () => decideJoinRequest(request.id, 'reject'),
    });

  return (
    <Card>
      <View accessible className="flex-row items-center gap-3">
        <Avatar profile={request} />
        <View className="flex-1">
          <Text variant="name">{name}</Text>
          <Text variant="caption" color="foreground-tertiary">
            {joinDetails(
              request.apartmentLabel,
              request.email,
              formatAge(request.requestedAt, now),
            )}
          </Text>
        </View>
      </View>
      {request.previousStatus && (
        <Banner
          variant="neutral"
          icon="warning-outline"
          message={t(`members.previously.${request.previousStatus}`)}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="min-w-[45%] grow"
          label={t('members.approve')}
          accessibilityLabel={joinLabels(t('members.approve'), name)}
          onPress={approveRequest}
        />
        <Button
          className="min-w-[45%] grow"
          variant="destructive"
          label={t('members.reject')}
          accessibilityLabel={joinLabels(t('members.reject'), name)}
          onPress={confirmRejection}
        />
      </View>
    </Card>
  );
}
