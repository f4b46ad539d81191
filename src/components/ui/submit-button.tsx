import { View } from 'react-native';
import type { FormSubmission } from '@/hooks/use-form-submit';
import { ErrorBanner } from './banner';
import { Button, type ButtonProps } from './button';

interface SubmitButtonProps extends Omit<ButtonProps, 'onPress'> {
  submission: FormSubmission;
}

/** The button of a form, under the error that belongs to no field. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps) {
  return (
    <View className="gap-3">
      {submission.formError ? <ErrorBanner message={submission.formError} /> : null}
      <Button
        onPress={submission.submitForm}
        isLoading={submission.isSubmitting}
        {...buttonProps}
      />
    </View>
  );
}
