import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Report } from '@/api/schema';
import { PersonLink } from '@/components/profile/person-link';
import { Button } from '@/components/ui/button';
import { ButtonPair } from '@/components/ui/button-pair';
import { Card } from '@/components/ui/card';
import { showConfirmation } from '@/components/ui/sheets';
import { Text } from '@/components/ui/text';
import { resolveReport } from '@/hooks/reports';
import { useNow } from '@/hooks/use-now';
import { formatAge } from '@/utils/dates';
import { getPersonName } from '@/utils/people';
import { joinDetails } from '@/utils/text';

export function ReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const now = useNow();

  const confirmDeletion = () =>
    showConfirmation({
      title: t('reports.deleteTitle'),
      message: t('reports.deleteMessage'),
      confirmLabel: t('common.delete'),
      onConfirm: () => resolveReport(report.id, 'delete'),
    });

  return (
    <Card role="article">
      <PersonLink
        person={report.reportedPerson}
        details={t(`reports.target.${report.targetType}`)}
      />
      <View className="rounded-field bg-input px-3.5 py-3">
        <Text color={report.snapshotText ? 'foreground' : 'foreground-tertiary'}>
          {report.snapshotText || t('reports.noText')}
        </Text>
        {report.targetType === 'post' && (
          <Button
            isCompact
            variant="link"
            className="-mb-2 -ml-3.5 self-start"
            label={t('reports.openPost')}
            onPress={() => router.navigate(`/posts/${report.targetId}`)}
          />
        )}
      </View>
      <View accessible>
        <Text variant="caption" color="foreground-tertiary">
          {joinDetails(
            t('reports.reportedBy', { name: getPersonName(report.reporter) }),
            formatAge(report.createdAt, now),
          )}
        </Text>
        {report.reason !== '' && <Text color="foreground-secondary">{report.reason}</Text>}
      </View>
      <ButtonPair>
        <Button
          variant="secondary"
          label={t('reports.dismiss')}
          onPress={() => resolveReport(report.id, 'dismiss')}
        />
        {report.targetType !== 'user' && (
          <Button variant="destructive" label={t('common.delete')} onPress={confirmDeletion} />
        )}
      </ButtonPair>
    </Card>
  );
}
