import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ComposerAuthor } from '@/components/composer/composer-author';
import { ComposerPhotoBar, ComposerPhotos } from '@/components/composer/composer-photos';
import { StackHeader } from '@/components/navigation/stack-header';
import { ErrorBanner, OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { CharacterCounter } from '@/components/ui/character-counter';
import { Input } from '@/components/ui/input';
import { ProgressBar } from '@/components/ui/progress-bar';
import { KeyboardAwareContent, Screen } from '@/components/ui/screen';
import { showMenu } from '@/components/ui/sheets';
import { MAX_LENGTH } from '@/config/limits';
import { discardPostDraft, publishPostDraft, type UploadProgress } from '@/hooks/post-draft';
import { useGoBack } from '@/hooks/use-app-stage';
import { getErrorText } from '@/i18n/error-text';
import { usePostDraftStore } from '@/state/draft-stores';
import { playSuccessHaptic } from '@/utils/haptics';
import { countCharacters } from '@/utils/text';
import { noop } from 'es-toolkit';

const PUBLISH_KEY = ['publish-post'];

export default function PostComposerScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const { text, photos } = usePostDraftStore();
  const [progress, setProgress] = useState<UploadProgress>();
  // Also counts a publication that started before the composer was closed and opened again.
  const isPending = useIsMutating({ mutationKey: PUBLISH_KEY }) > 0;
  const { mutateAsync, error } = useMutation({
    mutationKey: PUBLISH_KEY,
    networkMode: 'always',
    gcTime: 0,
    mutationFn: () => publishPostDraft(setProgress).then(playSuccessHaptic).then(goBack),
  });
  const publishPost = () => mutateAsync().catch(noop);
  const length = countCharacters(text);
  const hasContent = length > 0 || photos.length > 0;

  const askToKeepDraft = () =>
    showMenu(t('composer.closeTitle'), [
      { icon: 'bookmark', title: t('composer.keepDraft'), onPress: goBack },
      {
        icon: 'trash',
        title: t('composer.discardDraft'),
        isDestructive: true,
        onPress() {
          discardPostDraft();
          goBack();
        },
      },
    ]);

  const footer = (
    <>
      <View className="bg-background px-4 py-2">
        <CharacterCounter text={text} maxLength={MAX_LENGTH.postText} />
        {isPending && progress && (
          <ProgressBar
            label={t('composer.uploading', {
              position: progress.photoIndex + 1,
              total: progress.photoCount,
            })}
            fraction={progress.fraction}
          />
        )}
      </View>
      <ComposerPhotoBar isDisabled={isPending} />
    </>
  );

  return (
    <Screen>
      <StackHeader
        title={t('composer.title')}
        onClose={hasContent && !isPending ? askToKeepDraft : goBack}
      >
        <Button
          isCompact
          className="px-5"
          label={t('composer.publish')}
          isDisabled={!hasContent || length > MAX_LENGTH.postText}
          isLoading={isPending}
          onPress={() => {
            Keyboard.dismiss();
            return publishPost();
          }}
        />
      </StackHeader>
      <OfflineBanner message={t('offline.posting')} />
      {error && (
        <ErrorBanner message={getErrorText(error)} className="mx-4 mb-3">
          <Button isCompact variant="secondary" label={t('common.retry')} onPress={publishPost} />
        </ErrorBanner>
      )}
      <KeyboardAwareContent footer={footer}>
        <View className="gap-4" style={{ pointerEvents: isPending ? 'none' : 'auto' }}>
          <ComposerAuthor />
          <Input
            multiline
            autoFocus
            variant="lead"
            label={t('composer.text')}
            placeholder={t('composer.placeholder')}
            value={text}
            onChangeText={(value) => usePostDraftStore.setState({ text: value })}
            className="min-h-20"
          />
          <ComposerPhotos />
        </View>
      </KeyboardAwareContent>
    </Screen>
  );
}
