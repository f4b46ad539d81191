import { useTranslation } from 'react-i18next';
import { NotFoundState } from '@/components/ui/not-found-state';
import { Screen } from '@/components/ui/screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <NotFoundState title={t('common.unknownLink')} />
    </Screen>
  );
}
