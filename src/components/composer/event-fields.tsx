import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { DateTimeField } from '@/components/ui/date-time-field';
import { TextField } from '@/components/ui/text-field';
import { MAX_LENGTH } from '@/config/limits';
import { useNow } from '@/hooks/use-now';
import type { EventDraft } from '@/state/draft-stores';
import { getEndTimeError, getPastTimeError } from '@/utils/post-draft-rules';

const suggestStart = () => dayjs().add(1, 'day').hour(18).startOf('hour');

interface EventFieldsProps {
  event: EventDraft;
  /** The stored start of an event that is being edited. */
  unchangedStart?: string;
  onChange: (event: EventDraft) => void;
}

export function EventFields({ event, unchangedStart, onChange }: EventFieldsProps) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <>
      <TextField
        label={t('event.name')}
        placeholder={t('event.namePlaceholder')}
        maxLength={MAX_LENGTH.eventTitle}
        returnKeyType="done"
        value={event.title}
        onChangeText={(title) => onChange({ ...event, title })}
      />
      <DateTimeField
        label={t('event.start')}
        value={event.startsAt}
        error={
          event.startsAt === unchangedStart ? undefined : getPastTimeError(event.startsAt, now)
        }
        getSuggestion={suggestStart}
        onChange={(startsAt) => onChange({ ...event, startsAt })}
      />
      <DateTimeField
        isOptional
        label={t('event.end')}
        value={event.endsAt}
        error={getEndTimeError(event)}
        getSuggestion={() => dayjs(event.startsAt ?? suggestStart()).add(2, 'hour')}
        onChange={(endsAt) => onChange({ ...event, endsAt })}
      />
      <TextField
        label={t('event.location')}
        placeholder={t('event.locationPlaceholder')}
        maxLength={MAX_LENGTH.eventLocation}
        returnKeyType="done"
        value={event.location}
        onChangeText={(location) => onChange({ ...event, location })}
      />
    </>
  );
}
