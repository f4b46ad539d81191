import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ResendButton } from '@/components/auth/resend-button';
import { BrandHeader } from '@/components/navigation/brand-header';
import { Button } from '@/components/ui/button';
import { IconEmblem } from '@/components/ui/empty-state';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormContent, Screen } from '@/components/ui/screen';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { SubmitButton } from '@/components/ui/submit-button';
import { SIGN_IN_CODE_LENGTH } from '@/config/limits';
import { useFormSubmit } from '@/hooks/use-form-submit';
import { verifySignIn } from '@/lifecycle/sign-in';
import { useOnboardingStore } from '@/state/onboarding-store';
import { compactCode } from '@/utils/text';

const isCompleteCode = (code: string) =>
  new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`).test(compactCode(code));

export default function CheckInboxScreen() {
  const { t } = useTranslation();
  const email = useOnboardingStore((state) => state.email);
  const form = useForm({ defaultValues: { code: '' } });
  const submission = useFormSubmit(form, ({ code }) =>
    verifySignIn({ email, code: compactCode(code) }),
  );
  return (
    <Screen>
      <BrandHeader />
      <FormContent footer={<SubmitButton label={t('signIn.submitCode')} submission={submission} />}>
        <IconEmblem icon="mail-unread" />
        <ScreenIntro
          isCentered
          title={t('signIn.checkInbox')}
          message={t('signIn.linkSent', { email })}
          emphasis={email}
        />
        <FormTextField
          control={form.control}
          name="code"
          label={t('signIn.code')}
          hint={t('signIn.codeHint')}
          requiredError={t('signIn.codeIncomplete')}
          getFormatError={(code) => (isCompleteCode(code) ? undefined : t('signIn.codeIncomplete'))}
          placeholder="–––– ––––"
          variant="code"
          className="text-center"
          inputMode="numeric"
          autoComplete="one-time-code"
          onChangeText={(code) => isCompleteCode(code) && submission.submitForm()}
          onSubmitEditing={submission.submitForm}
        />
        <View className="gap-1">
          <ResendButton variant="secondary" />
          <Button
            variant="link"
            label={t('signIn.changeEmail')}
            onPress={() => void useOnboardingStore.setState({ isLinkSent: false })}
          />
        </View>
      </FormContent>
    </Screen>
  );
}
