import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormTextField } from '@/components/ui/form-text-field';
import { SubmitButton } from '@/components/ui/submit-button';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { requestSignInLink } from '@/lifecycle/sign-in';
import { useOnboardingStore } from '@/state/onboarding-store';

/** Catches typing mistakes early; the server applies the full rule. */
const EMAIL_PATTERN = /^[^@]*[^\s@]@[^\s@]+\.[^\s@]+$/;

export function EmailForm() {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: useOnboardingStore((state) => state.email) } });
  const submission = useFormSubmit(form, ({ email }) => requestSignInLink(email));
  return (
    <View className="gap-3.5">
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        placeholder={t('signIn.emailPlaceholder')}
        requiredError={t('signIn.emailRequired')}
        getFormatError={(email) =>
          EMAIL_PATTERN.test(email.trim()) ? undefined : t('signIn.emailInvalid')
        }
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submission.submitForm}
      />
      <SubmitButton label={t('signIn.sendLink')} submission={submission} />
    </View>
  );
}
