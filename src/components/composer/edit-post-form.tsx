import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Post } from '@/api/schema';
import { useDiscardConfirmation } from '@/components/navigation/use-discard-confirmation';
import { FormTextField } from '@/components/ui/form-text-field';
import { FormContent } from '@/components/ui/screen';
import { SubmitButton } from '@/components/ui/submit-button';
import { MAX_LENGTH } from '@/config/limits';
import { editPost } from '@/hooks/posts';
import { useGoBack } from '@/hooks/use-app-stage';
import { useFormSubmit } from '@/hooks/use-form-submit';

export function EditPostForm({ post }: { post: Post }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  const form = useForm({ defaultValues: { text: post.text } });
  const submission = useFormSubmit(form, (update) => editPost(post.id, update).then(goBack));
  useDiscardConfirmation(form);
  return (
    <FormContent footer={<SubmitButton label={t('common.save')} submission={submission} />}>
      <FormTextField
        multiline
        autoFocus
        control={form.control}
        name="text"
        label={t('composer.text')}
        maxLength={MAX_LENGTH.postText}
        requiredError={post.photos.length > 0 ? undefined : t('composer.textRequired')}
      />
    </FormContent>
  );
}
