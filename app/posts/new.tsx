import { useIsMutating, useMutation } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { ComposerFields, KindChips } from '@/components/composer/composer-fields';
import { ComposerPhotoBar } from '@/components/composer/composer-photos';
import { StackHeader } from '@/components/navigation/stack-header';
import { ErrorBanner, OfflineBanner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ProgressBar } from '@/components/ui/progress-bar';
import { KeyboardAwareContent, Screen } from '@/components/ui/screen';
import { showMenu } from '@/components/ui/sheets';
import { discardPostDraft, publishPostDraft, type UploadProgress } from '@/hooks/post-draft';
import { useGoBack } from '@/hooks/use-app-stage';
import { useNow } from '@/hooks/use-now';
import { getErrorText } from '@/i18n/error-text';
import { usePostDraftStore } from '@/state/draft-stores';
import { playSuccessHaptic } from '@/utils/haptics';
import { isDraftEmpty, toPostContent, type PostContent } from '@/utils/post-draft-rules';

const PUBLISH_KEY = ['publish-post'];

export default function PostComposerScreen() {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const draft = usePostDraftStore();
  const content = toPostContent(draft, useNow());
  const [progress, setProgress] = useState<UploadProgress>();
  // Also counts a publication that started before the composer was closed and opened again.
  const isPending = useIsMutating({ mutationKey: PUBLISH_KEY }) > 0;
  const { mutateAsync, error } = useMutation({
    mutationKey: PUBLISH_KEY,
    mutationFn: (postContent: PostContent) => publishPostDraft(postContent, setProgress),
    onSuccess: playSuccessHaptic,
  });

  async function publishPost(): Promise<void> {
    Keyboard.dismiss();
    // The banner shows a failure.
    if (content) await mutateAsync(content).then(goBack, noop);
  }

  function discardDraft(): void {
    discardPostDraft();
    goBack();
  }

  const askToKeepDraft = () =>
    showMenu(t('composer.closeTitle'), [
      { icon: 'bookmark', title: t('composer.keepDraft'), onPress: goBack },
      {
        icon: 'trash',
        title: t('composer.discardDraft'),
        isDestructive: true,
        onPress: discardDraft,
      },
    ]);

  const footer = (
    <>
      {isPending && progress && (
        <View className="bg-background px-4 py-3">
          <ProgressBar
            label={t('composer.uploading', {
              position: progress.photoIndex + 1,
              total: progress.photoCount,
            })}
            fraction={progress.fraction}
          />
        </View>
      )}
      <ComposerPhotoBar isDisabled={isPending} />
    </>
  );

  return (
    <Screen>
      <StackHeader
        title={t('composer.title')}
        onClose={isDraftEmpty(draft) || isPending ? goBack : askToKeepDraft}
      >
        <Button
          isCompact
          className="px-5"
          label={t('composer.publish')}
          isDisabled={!content}
          isLoading={isPending}
          onPress={publishPost}
        />
      </StackHeader>
      <OfflineBanner message={t('offline.posting')} />
      {error && (
        <ErrorBanner message={getErrorText(error)} className="mx-4 mb-3">
          <Button
            isCompact
            variant="secondary"
            label={t('common.retry')}
            isDisabled={!content}
            onPress={publishPost}
          />
        </ErrorBanner>
      )}
      <View className="flex-1" style={{ pointerEvents: isPending ? 'none' : 'auto' }}>
        <KindChips />
        <KeyboardAwareContent footer={footer}>
          <ComposerFields />
        </KeyboardAwareContent>
      </View>
    </Screen>
  );
}
