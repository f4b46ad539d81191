import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { authService } from '@/services/auth-service';
import { meService } from '@/services/me-service';
import { privacyService } from '@/services/privacy-service';

export const { shareExport } = meService;
export const { deleteOtherSessions } = authService;

export function usePrivacyNoticeQuery() {
  const { i18n } = useTranslation();
  return useQuery({
    queryKey: ['privacy-notice', i18n.language],
    queryFn: privacyService.getPrivacyNotice,
  });
}
