import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import type { Post, PostEvent } from '@/api/schema';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SegmentedChoice } from '@/components/ui/segmented-choice';
import { addEventToCalendar, setRsvp } from '@/hooks/post-mutations';
import { useNow } from '@/hooks/use-now';
import { getEventStatus } from '@/utils/posts';

interface EventProps {
  post: Post;
  event: PostEvent;
}

export const openAttendees = (postId: string) => router.navigate(`/posts/${postId}/attendees`);

export function RsvpChoice({ post, event }: EventProps) {
  const { t } = useTranslation();
  if (getEventStatus(event, useNow()) !== 'upcoming') return null;
  const options = (['going', 'declined'] as const).map((value) => ({
    value,
    label: t(`event.rsvp.${value}`),
  }));
  return (
    <SegmentedChoice
      label={t('event.rsvpQuestion')}
      options={options}
      value={event.ownRsvp}
      accentValue="going"
      onChange={(status) => setRsvp(post, status)}
    />
  );
}

export function EventLinks({ post, event }: EventProps) {
  const { t } = useTranslation();
  const isUpcoming = getEventStatus(event, useNow()) === 'upcoming';
  return (
    <RowGroup>
      <ListRow icon="people" title={t('event.attendees')} onPress={() => openAttendees(post.id)} />
      {isUpcoming && (
        <ListRow
          icon="calendar"
          title={t('event.addToCalendar')}
          onPress={() => addEventToCalendar(post.id)}
        />
      )}
    </RowGroup>
  );
}
