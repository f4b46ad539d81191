import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@/api/api-error';
import { useAnnouncement } from '@/hooks/use-announcement';
import { getErrorText } from '@/i18n/error-text';
import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps extends PropsWithChildren {
  error: unknown;
  onRetry: () => unknown;
}

export function ErrorState({ error, onRetry, children }: ErrorStateProps) {
  const { t } = useTranslation();
  const message = getErrorText(error);
  useAnnouncement(message);
  return (
    <EmptyState
      icon={hasErrorCode(error, 'network_error') ? 'cloud-offline' : 'alert-circle'}
      title={t('common.loadFailed')}
      message={message}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
      {children}
    </EmptyState>
  );
}
