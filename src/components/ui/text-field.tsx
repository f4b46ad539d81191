import { clsx } from 'clsx';
import { useState } from 'react';
import { View } from 'react-native';
import { CharacterCounter } from './character-counter';
import { ErrorText } from './error-text';
import { Text } from './text';
import { Input, type InputProps } from './input';

export interface TextFieldProps extends InputProps {
  hint?: string;
  error?: string;
}

export function TextField({
  hint,
  error,
  maxLength,
  onBlur,
  className,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const restingBorder = isFocused ? 'border-link' : 'border-divider';
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap items-end gap-x-3">
        <Text aria-hidden variant="label" className="shrink">
          {inputProps.label}
        </Text>
        {maxLength !== undefined && (
          <CharacterCounter text={inputProps.value ?? ''} maxLength={maxLength} />
        )}
      </View>
      <Input
        accessibilityHint={error ?? hint}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={clsx(
          'rounded-field border-2 bg-input px-4',
          inputProps.multiline ? 'max-h-56 min-h-24 py-3' : 'min-h-control py-2',
          error ? 'border-error' : restingBorder,
          className,
        )}
        {...inputProps}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text variant="caption" color="foreground-tertiary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
