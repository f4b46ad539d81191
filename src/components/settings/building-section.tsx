import { useTranslation } from 'react-i18next';
import { RowSection } from '@/components/ui/section';
import { useIsAdmin } from '@/hooks/me';
import { useAdminCounts } from '@/hooks/use-admin-counts';
import { LinkRow } from './link-row';

export function BuildingSection() {
  const { t } = useTranslation();
  const isAdmin = useIsAdmin();
  const { requestCount, reportCount } = useAdminCounts();
  return (
    <RowSection title={t('settings.building')}>
      {isAdmin && (
        <LinkRow
          icon="people"
          title={t('members.title')}
          count={requestCount}
          href="/building/members"
        />
      )}
      {isAdmin && (
        <LinkRow
          icon="flag"
          title={t('reports.title')}
          count={reportCount}
          href="/building/reports"
        />
      )}
      {isAdmin && (
        <LinkRow icon="business" title={t('building.settings')} href="/building/settings" />
      )}
      <LinkRow icon="information-circle" title={t('info.title')} href="/building/info" />
      <LinkRow icon="person-add" title={t('invite.title')} href="/building/invite" />
    </RowSection>
  );
}
