import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BuildingFields } from '@/components/building/building-fields';
import { StackHeader } from '@/components/navigation/stack-header';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { Banner } from '@/components/ui/banner';
import { BuildingIllustration } from '@/components/ui/building-illustration';
import { FormContent, Screen } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { createBuilding } from '@/hooks/building';
import { useFormSubmit } from '@/hooks/use-form-submit';

export default function NewBuildingScreen() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { name: '', addressLine: '' } });
  const submission = useFormSubmit(form, createBuilding);
  useDiscardConfirmation(form);
  return (
    <Screen>
      <StackHeader title={t('building.create')} />
      <FormContent footer={<SubmitButton label={t('building.submit')} submission={submission} />}>
        <BuildingIllustration width={180} />
        <BuildingFields form={form} onSubmit={submission.submitForm} />
        <Banner icon="key" message={t('building.adminNotice')} />
      </FormContent>
    </Screen>
  );
}
