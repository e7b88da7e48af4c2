import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

interface RowLabelProps {
  label: string;
  description?: string;
  /** Follows the label, or moves under it when both do not fit in one line. */
  value?: string;
}

export function RowLabel({ label, description, value }: RowLabelProps): ReactElement {
  return (
    <View className="flex-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text weight="medium" className="shrink">
          {label}
        </Text>
        {value && (
          <Text size="small" tone="secondary" className="shrink">
            {value}
          </Text>
        )}
      </View>
      {description && (
        <Text size="caption" tone="secondary">
          {description}
        </Text>
      )}
    </View>
  );
}
