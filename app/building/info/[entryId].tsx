import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { InfoEntry } from '@/api/schema';
import { StackHeader } from '@/components/navigation/stack-header';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { OfflineBanner } from '@/components/ui/banner';
import { FormTextField } from '@/components/ui/form-text-field';
import { QueryContent } from '@/components/ui/query-content';
import { FormContent, Screen } from '@/components/ui/screen';
import { CardsSkeleton } from '@/components/ui/skeleton';
import { SubmitButton } from '@/components/ui/submit-button';
import { MAX_LENGTH } from '@/config/limits';
import { saveInfoEntry, useInfoQuery } from '@/hooks/info';
import { useGoBack } from '@/hooks/use-app-stage';
import { useFormSubmit } from '@/hooks/use-form-submit';

function InfoEntryForm({ entry }: { entry: InfoEntry }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useForm({ defaultValues: entry });
  const submission = useFormSubmit(form, (values) => saveInfoEntry(values).then(goBack));
  useDiscardConfirmation(form);
  return (
    <FormContent footer={<SubmitButton label={t('common.save')} submission={submission} />}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('info.entryTitle')}
        placeholder={t('info.titlePlaceholder')}
        requiredError={t('info.titleRequired')}
        maxLength={MAX_LENGTH.infoTitle}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('text')}
      />
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t('info.entryText')}
        hint={t('info.textHint')}
        requiredError={t('composer.textRequired')}
        maxLength={MAX_LENGTH.infoText}
      />
    </FormContent>
  );
}

/** Edits the entry entryId, or creates it if it does not exist. */
export default function InfoEntryScreen() {
  const { t } = useTranslation();
  const { entryId } = useLocalSearchParams<{ entryId: string }>();
  const query = useInfoQuery();
  const storedEntry = query.data?.find((entry) => entry.id === entryId);
  return (
    <Screen>
      <StackHeader title={t(storedEntry ? 'info.edit' : 'info.add')} />
      <OfflineBanner message={t('offline.changes')} />
      <QueryContent query={query} skeleton={<CardsSkeleton cardCount={1} hasAuthor={false} />}>
        {() => <InfoEntryForm entry={storedEntry ?? { id: entryId, title: '', text: '' }} />}
      </QueryContent>
    </Screen>
  );
}
