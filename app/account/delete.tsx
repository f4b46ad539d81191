import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StackHeader } from '@/components/navigation/stack-header';
import { RowGroup } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { StaticRow } from '@/components/ui/list-row';
import { FormContent, Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { deleteAccount } from '@/lifecycle/session';
import { showToast } from '@/state/overlay-store';

/** The same in every language. */
const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { confirmation: '', shouldDeleteContent: false } });
  const [confirmation, shouldDeleteContent] = useWatch({
    control: form.control,
    name: ['confirmation', 'shouldDeleteContent'],
  });
  const isConfirmed = confirmation.trim().toUpperCase() === CONFIRMATION_WORD;
  const submission = useFormSubmit(form, async () => {
    await deleteAccount(shouldDeleteContent);
    showToast(t('deleteAccount.done'));
  });
  return (
    <Screen>
      <StackHeader title={t('deleteAccount.title')} />
      <FormContent
        footer={
          <SubmitButton
            variant="destructive"
            label={t('deleteAccount.submit')}
            isDisabled={!isConfirmed}
            submission={submission}
          />
        }
      >
        <RowGroup>
          <StaticRow
            icon="person-remove"
            title={t('deleteAccount.profile')}
            subtitle={t('deleteAccount.profileHint')}
          />
          <StaticRow
            icon="chatbubbles"
            title={t(shouldDeleteContent ? 'deleteAccount.erasedContent' : 'deleteAccount.content')}
            subtitle={t(
              shouldDeleteContent ? 'deleteAccount.erasedContentHint' : 'deleteAccount.contentHint',
            )}
          />
          <StaticRow isDestructive icon="warning" title={t('deleteAccount.irreversible')} />
        </RowGroup>
        <RowGroup>
          <SwitchRow
            title={t('deleteAccount.deleteContent')}
            value={shouldDeleteContent}
            onChange={(value) => form.setValue('shouldDeleteContent', value)}
          />
        </RowGroup>
        <FormTextField
          control={form.control}
          name="confirmation"
          label={t('deleteAccount.confirmation', { word: CONFIRMATION_WORD })}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
      </FormContent>
    </Screen>
  );
}
