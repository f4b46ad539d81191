import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { JoinRequest } from '@/api/schema';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ButtonPair } from '@/components/ui/button-pair';
import { Card } from '@/components/ui/card';
import { PersonSummary } from '@/components/ui/person-summary';
import { showConfirmation } from '@/components/ui/sheets';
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
      <View accessible>
        <PersonSummary
          profile={request}
          name={name}
          details={joinDetails(
            request.apartmentLabel,
            request.email,
            formatAge(request.requestedAt, now),
          )}
        />
      </View>
      {request.previousStatus && (
        <Banner
          variant="neutral"
          icon="warning-outline"
          message={t(`members.previously.${request.previousStatus}`)}
        />
      )}
      <ButtonPair>
        <Button
          label={t('members.approve')}
          accessibilityLabel={joinLabels(t('members.approve'), name)}
          onPress={approveRequest}
        />
        <Button
          variant="destructive"
          label={t('members.reject')}
          accessibilityLabel={joinLabels(t('members.reject'), name)}
          onPress={confirmRejection}
        />
      </ButtonPair>
    </Card>
  );
}
