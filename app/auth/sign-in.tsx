import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { EmailForm } from '@/components/auth/email-form';
import { SignInHero } from '@/components/auth/sign-in-hero';
import { Button } from '@/components/ui/button';
import { ScreenIntro } from '@/components/ui/screen-intro';
import { useBottomPadding } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';

/** Keeps the button under the email field above the keyboard. */
const BUTTON_CLEARANCE = 130;

export default function SignInScreen() {
  const { t } = useTranslation();
  const paddingBottom = useBottomPadding();
  return (
    <KeyboardAwareScrollView
      bottomOffset={BUTTON_CLEARANCE}
      bounces={false}
      contentContainerStyle={{ flexGrow: 1 }}
      keyboardShouldPersistTaps="handled"
    >
      <SignInHero />
      <View className="grow gap-4 px-4 pt-6" style={{ paddingBottom }}>
        <ScreenIntro title={t('signIn.title')} message={t('signIn.intro')} />
        <EmailForm />
        <View className="mt-auto items-center">
          <Text variant="caption" color="foreground-tertiary" className="text-center">
            {t('signIn.promise')}
          </Text>
          <Button
            isCompact
            variant="link"
            className="-mt-2"
            label={t('privacy.title')}
            onPress={() => router.navigate('/privacy')}
          />
        </View>
      </View>
    </KeyboardAwareScrollView>
  );
}
