import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ClientErrorCode } from '@/api/api-error';
import { getErrorCodeText } from '@/i18n/error-text';
import { Button } from './button';
import { ErrorText } from './error-text';

interface SendFailureProps {
  errorCode: ClientErrorCode;
  retryAfterSeconds?: number;
  onRetry: () => unknown;
  onDiscard: () => void;
}

export function SendFailure({
  errorCode,
  retryAfterSeconds,
  onRetry,
  onDiscard,
}: SendFailureProps) {
  const { t } = useTranslation();
  return (
    <View className="items-end gap-1.5 py-1">
      <ErrorText>{getErrorCodeText(errorCode, retryAfterSeconds)}</ErrorText>
      <View className="max-w-full flex-row flex-wrap justify-end gap-2">
        <Button isCompact variant="secondary" label={t('common.retry')} onPress={onRetry} />
        <Button isCompact variant="destructive" label={t('common.discard')} onPress={onDiscard} />
      </View>
    </View>
  );
}
