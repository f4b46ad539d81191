import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ComposerAuthor } from '@/components/composer/composer-author';
import { StackHeader } from '@/components/navigation/stack-header';
import { ErrorBanner, OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CharacterCounter } from '@/components/ui/character-counter';
import { FormContent, Screen } from '@/components/ui/screen';
import { Input } from '@/components/ui/input';
import { MAX_LENGTH } from '@/config/limits';
import { publishPostDraft } from '@/hooks/posts';
import { useGoBack } from '@/hooks/use-app-stage';
import { getErrorText } from '@/i18n/error-text';
import { usePostDraftStore } from '@/state/draft-stores';
import { playSuccessHaptic } from '@/utils/haptics';
import { countCharacters } from '@/utils/text';

export default function PostComposerScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { text } = usePostDraftStore();
  const [errorText, setErrorText] = useState<string>();
  const length = countCharacters(text);

  async function publishPost(): Promise<void> {
    try {
      await publishPostDraft();
      playSuccessHaptic();
      goBack();
    } catch (error) {
      setErrorText(getErrorText(error));
    }
  }

  return (
    <Screen>
      <StackHeader title={t('composer.title')} onClose={goBack}>
        <Button
          isCompact
          label={t('composer.publish')}
          isDisabled={length === 0 || length > MAX_LENGTH.postText}
          onPress={publishPost}
        />
      </StackHeader>
      <OfflineBanner message={t('offline.posting')} />
      <FormContent footer={<CharacterCounter text={text} maxLength={MAX_LENGTH.postText} />}>
        {errorText ? <ErrorBanner message={errorText} /> : null}
        <ComposerAuthor />
        <Input
          multiline
          autoFocus
          variant="lead"
          label={t('composer.text')}
          placeholder={t('composer.placeholder')}
          value={text}
          onChangeText={(value) => usePostDraftStore.setState({ text: value })}
          className="min-h-32"
        />
      </FormContent>
    </Screen>
  );
}
