import { useTranslation } from 'react-i18next';
import { BrandHeader } from '@/components/navigation/brand-header';
import { PermissionBanner } from '@/components/notifications/permission-banner';
import { OfflineBanner } from '@/components/ui/banner';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { Button } from '@/components/ui/button';
import { RowGroup } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { StaticRow } from '@/components/ui/list-row';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { showConfirmation } from '@/components/ui/sheets';
import { leaveBuilding } from '@/hooks/building';
import { useMeQuery } from '@/hooks/me';
import { useNow } from '@/hooks/use-now';
import { formatDate, formatDay } from '@/utils/dates';

export default function PendingScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const { membership, building } = useMeQuery().data ?? {};
  if (!membership || !building) return null;

  const confirmCancellation = () =>
    showConfirmation({
      title: t('pending.cancelTitle'),
      message: t('pending.cancelMessage'),
      confirmLabel: t('pending.cancelConfirm'),
      onConfirm: leaveBuilding,
    });

  return (
    <Screen>
      <BrandHeader />
      <OfflineBanner message={t('offline.pending')} />
      <ScrollContent>
        <BuildingIllustration width={236} litWindowIndexes={[5]} />
        <ScreenIntro
          isCentered
          title={t('pending.title')}
          message={t('pending.intro', { building: building.name })}
          emphasis={building.name}
        />
        <RowGroup>
          <StaticRow
            leading={<Icon name="checkmark-circle" color="success" size={24} />}
            title={t('pending.sentStep')}
            subtitle={`${formatDay(membership.requestedAt, now)}, ${formatDate(membership.requestedAt, 'time')}`}
          />
          <StaticRow
            leading={<Icon name="time" color="link" size={24} />}
            title={t('pending.reviewStep')}
            subtitle={t('pending.reviewHint')}
          />
          <StaticRow
            leading={<Icon name="ellipse-outline" color="foreground-tertiary" size={24} />}
            title={t('pending.finalStep')}
          />
        </RowGroup>
        <PermissionBanner message={t('notifications.approvalReason')} />
        <Button
          className="mt-auto"
          variant="secondary"
          label={t('pending.cancel')}
          onPress={confirmCancellation}
        />
      </ScrollContent>
    </Screen>
  );
}
