import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/schema';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormContent } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { MAX_LENGTH } from '@/config/limits';
import { editPost } from '@/hooks/post-mutations';
import { useGoBack } from '@/hooks/use-app-stage';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { useNow } from '@/hooks/use-now';
import type { EventDraft } from '@/state/draft-stores';
import { isTextOptional, toEventRequest } from '@/utils/post-draft-rules';
import { getEventStatus } from '@/utils/posts';
import { EventFields } from './event-fields';

function getEditableEvent({ event }: Post, now: number): EventDraft | null {
  return event && getEventStatus(event, now) === 'upcoming'
    ? { ...event, location: event.location ?? '' }
    : null;
}

export function EditPostForm({ post }: { post: Post }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const now = useNow();
  const form = useForm({
    defaultValues: { text: post.text, eventDraft: getEditableEvent(post, now) },
  });
  const eventDraft = useWatch({ control: form.control, name: 'eventDraft' });
  const event = eventDraft ? toEventRequest(eventDraft, now, post.event?.startsAt) : undefined;
  const submission = useFormSubmit(form, ({ text }) =>
    editPost(post.id, { text, event }).then(goBack),
  );
  useDiscardConfirmation(form);

  return (
    <FormContent
      footer={
        <SubmitButton
          label={t('common.save')}
          isDisabled={eventDraft !== null && !event}
          submission={submission}
        />
      }
    >
      {eventDraft && (
        <EventFields
          event={eventDraft}
          unchangedStart={post.event?.startsAt}
          onChange={(value) => form.setValue('eventDraft', value, { shouldDirty: true })}
        />
      )}
      <FormTextField
        multiline
        autoFocus={!eventDraft}
        control={form.control}
        name="text"
        label={t(post.event ? 'event.details' : 'composer.text')}
        maxLength={MAX_LENGTH.postText}
        requiredError={isTextOptional(post) ? undefined : t('composer.textRequired')}
      />
    </FormContent>
  );
}
