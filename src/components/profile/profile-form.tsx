import { useState, type PropsWithChildren } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { User } from '@/api/schema';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { RowGroup } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormContent } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { MAX_LENGTH } from '@/config/limits';
import { saveProfile } from '@/hooks/me';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { AvatarField } from './avatar-field';

interface ProfileFormProps extends PropsWithChildren {
  user: User;
  submitLabel: string;
  onSaved?: () => void;
}

/** children appear above the fields. */
export function ProfileForm({ user, submitLabel, onSaved, children }: ProfileFormProps) {
  const { t } = useTranslation();
  const form = useForm({
    defaultValues: {
      displayName: user.displayName ?? '',
      apartmentLabel: user.apartmentLabel ?? '',
      bio: user.bio ?? '',
      showEmail: user.showEmail,
      avatarPath: user.avatarPath,
    },
  });
  const { control } = form;
  const [isUploading, setIsUploading] = useState(false);
  const [displayName, avatarPath, showEmail] = useWatch({
    control,
    name: ['displayName', 'avatarPath', 'showEmail'],
  });
  const submission = useFormSubmit(form, (profile) => saveProfile(profile).then(onSaved));
  useDiscardConfirmation(form);

  return (
    <FormContent
      footer={<SubmitButton label={submitLabel} submission={submission} isDisabled={isUploading} />}
    >
      {children}
      <AvatarField
        profile={{ userId: user.id, displayName, avatarPath }}
        isUploading={isUploading}
        onUploadingChange={setIsUploading}
        onChange={(path) => form.setValue('avatarPath', path, { shouldDirty: true })}
      />
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.name')}
        requiredError={t('profile.nameRequired')}
        maxLength={MAX_LENGTH.displayName}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('apartmentLabel')}
      />
      <FormTextField
        control={control}
        name="apartmentLabel"
        label={t('profile.apartment')}
        placeholder={t('profile.apartmentPlaceholder')}
        requiredError={t('profile.apartmentRequired')}
        maxLength={MAX_LENGTH.apartmentLabel}
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('bio')}
      />
      <FormTextField
        control={control}
        name="bio"
        label={t('profile.bio')}
        placeholder={t('profile.bioPlaceholder')}
        maxLength={MAX_LENGTH.bio}
        multiline
      />
      <RowGroup>
        <SwitchRow
          title={t('profile.showEmail')}
          subtitle={user.email}
          value={showEmail}
          onChange={(value) => form.setValue('showEmail', value, { shouldDirty: true })}
        />
      </RowGroup>
    </FormContent>
  );
}
