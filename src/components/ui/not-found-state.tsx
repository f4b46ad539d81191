import { useTranslation } from 'react-i18next';
import { useGoBack } from '@/hooks/use-app-stage';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { ScrollContent } from './screen';

export function NotFoundState({ title }: { title: string }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <ScrollContent isCentered>
      <EmptyState icon="moon" title={title}>
        <Button variant="secondary" label={t('common.goBack')} onPress={goBack} />
      </EmptyState>
    </ScrollContent>
  );
}
