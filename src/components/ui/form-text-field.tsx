import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countCharacters } from '@/utils/text';
import { TextField, type TextFieldProps } from './text-field';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** The error for an empty value. Without it, the field is optional. */
  requiredError?: string;
  /** Returns an error for a value of the wrong form. */
  getFormatError?: (value: string) => string | undefined;
}

/** A TextField that is bound to a react-hook-form field and validates it. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredError,
  getFormatError,
  onChangeText,
  ...props
}: FormTextFieldProps<Values>) {
  const { t } = useTranslation();
  const { maxLength = Infinity } = props;

  function validate(value: string): string | undefined {
    const length = countCharacters(value);
    if (length === 0) return requiredError;
    return length > maxLength ? t('form.tooLong', { maxLength }) : getFormatError?.(value);
  }

  const {
    field: { ref, value, onBlur, onChange },
    fieldState,
  } = useController({ control, name, rules: { validate } });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      {...props}
    />
  );
}
