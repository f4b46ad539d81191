import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/badge';
import { Chevron, ListRow, type RowContentProps } from '@/components/ui/list-row';

/** A row that opens href, with a badge for count. */
export function LinkRow({
  href,
  count = 0,
  ...content
}: RowContentProps & { href: Href; count?: number }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...content}
      trailing={
        <>
          <Badge count={count} />
          <Chevron />
        </>
      }
      trailingLabel={count > 0 && t('common.newCount', { count })}
      onPress={() => router.navigate(href)}
    />
  );
}
