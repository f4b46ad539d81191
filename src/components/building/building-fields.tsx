import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { BuildingRequest } from '@/api/schema';
import { FormTextField } from '@/components/ui/form-text-field';
import { MAX_LENGTH } from '@/config/limits';

export function BuildingFields({
  form,
  onSubmit,
}: {
  form: UseFormReturn<BuildingRequest>;
  onSubmit: () => void;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label={t('building.name')}
        placeholder={t('building.namePlaceholder')}
        requiredError={t('building.nameRequired')}
        maxLength={MAX_LENGTH.buildingName}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('addressLine')}
      />
      <FormTextField
        control={form.control}
        name="addressLine"
        label={t('building.address')}
        placeholder={t('building.addressPlaceholder')}
        hint={t('building.addressHint')}
        maxLength={MAX_LENGTH.addressLine}
        autoComplete="street-address"
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
    </>
  );
}
