import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

export interface FormFieldProps {
  label: string;
  hint?: string;
  counter?: { count: number; limit: number };
  error?: string;
}

export function FormField({
  label,
  hint,
  counter,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactElement {
  return (
    <View className="gap-2">
      <View className="gap-0.5 px-2">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <SectionLabel>{label}</SectionLabel>
          {counter && (
            <Text size="caption" tone={counter.count > counter.limit ? 'danger' : 'secondary'}>
              {`${counter.count} / ${counter.limit}`}
            </Text>
          )}
        </View>
        {hint && (
          <Text size="caption" tone="secondary">
            {hint}
          </Text>
        )}
      </View>
      {children}
      {error && <FieldError message={error} />}
    </View>
  );
}
