import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import type { RefCallBack } from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { FormField, type FormFieldProps } from './FormField';

interface TextFieldProps extends FormFieldProps, TextInputProps {
  /** From `useController`. Its `ref` lets the form focus the first invalid field. */
  field: { ref: RefCallBack; value: string; onChange: (text: string) => void };
}

export function TextField({
  field: { ref, value, onChange },
  label,
  hint,
  counter,
  error,
  ...props
}: TextFieldProps): ReactElement {
  const { kind, colors } = useTheme();

  return (
    <FormField label={label} hint={hint} counter={counter} error={error}>
      <TextInput
        ref={ref}
        value={value}
        onChangeText={onChange}
        aria-label={label}
        accessibilityHint={error ?? hint}
        keyboardAppearance={kind}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-control border bg-surface-muted px-4 font-sans text-[16px] text-primary',
          props.multiline ? 'max-h-56 min-h-36 py-3' : 'min-h-12',
          error ? 'border-danger' : 'border-transparent',
        )}
        {...props}
      />
    </FormField>
  );
}
