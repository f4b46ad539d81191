import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { Card } from '@/components/ui/card';
import { LinkedText } from '@/components/ui/linked-text';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScrollContent } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { usePrivacyNoticeQuery } from '@/hooks/privacy';

export default function PrivacyNoticeScreen() {
  const { t } = useTranslation();
  const query = usePrivacyNoticeQuery();
  return (
    <Screen>
      <StackHeader title={t('privacy.title')} />
      <QueryContent query={query} skeleton={<CardsSkeleton hasAuthor={false} />}>
        {(notice) => (
          <ScrollContent>
            {notice.sections.map(({ title, paragraphs }) => (
              <Card key={title}>
                <Text accessibilityRole="header" variant="heading">
                  {title}
                </Text>
                {paragraphs.map((paragraph) => (
                  <LinkedText key={paragraph} text={paragraph} color="foreground-secondary" />
                ))}
              </Card>
            ))}
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
