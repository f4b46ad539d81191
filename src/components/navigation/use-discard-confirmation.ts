import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showConfirmation } from '@/components/ui/sheets';

/** Asks before any back navigation discards the unsaved changes of form. */
export function useDiscardConfirmation<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  usePreventRemove(isDirty && !isSubmitting && !isSubmitSuccessful, ({ data }) =>
    showConfirmation({
      title: t('form.discardTitle'),
      message: t('form.discardMessage'),
      confirmLabel: t('common.discard'),
      onConfirm: () => navigation.dispatch(data.action),
    }),
  );
}
