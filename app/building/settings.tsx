import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AdminList } from '@/components/building/admin-list';
import { BuildingFields } from '@/components/building/building-fields';
import { InviteCard } from '@/components/building/invite-card';
import { StackHeader } from '@/components/navigation/stack-header';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { OfflineBanner } from '@/components/ui/banner';
import { FormContent, Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { editBuilding } from '@/hooks/building';
import { useMeQuery } from '@/hooks/me';
import { useGoBack } from '@/hooks/use-app-stage';
import { useFormSubmit } from '@/hooks/use-form-submit';

export default function BuildingSettingsScreen() {
  const { t } = useTranslation();
  const { building, membership } = useMeQuery().data ?? {};
  const goBack = useGoBack();
  const form = useForm({
    defaultValues: { name: building?.name ?? '', addressLine: building?.addressLine ?? '' },
  });
  const submission = useFormSubmit(form, (request) => editBuilding(request).then(goBack));
  useDiscardConfirmation(form);
  return (
    <Screen>
      <StackHeader title={t('building.settings')} />
      <OfflineBanner message={t('offline.changes')} />
      <FormContent
        footer={
          <SubmitButton
            label={t('common.save')}
            isDisabled={!form.formState.isDirty}
            submission={submission}
          />
        }
      >
        <BuildingFields form={form} onSubmit={submission.submitForm} />
        <InviteCard canRegenerate />
        {membership && <AdminList ownMembershipId={membership.id} />}
      </FormContent>
    </Screen>
  );
}
