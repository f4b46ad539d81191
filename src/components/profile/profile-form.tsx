import type { PropsWithChildren } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { User } from '@/api/schema';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { Avatar } from '@/components/ui/avatar';
import { RowGroup } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormContent } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { SwitchRow } from '@/components/ui/switch-row';
import { MAX_LENGTH } from '@/config/limits';
import { saveProfile } from '@/hooks/me';
import { useFormSubmit } from '@/hooks/use-form-submit';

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
  const [displayName, avatarPath, showEmail] = useWatch({
    control,
    name: ['displayName', 'avatarPath', 'showEmail'],
  });
  const submission = useFormSubmit(form, (profile) => saveProfile(profile).then(onSaved));
  useDiscardConfirmation(form);

  return (
    <FormContent footer={<SubmitButton label={submitLabel} submission={submission} />}>
      {children}
      <View className="items-center">
        <Avatar size={112} profile={{ userId: user.id, displayName, avatarPath }} />
      </View>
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
