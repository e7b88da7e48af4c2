import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { useTheme } from '@/theme/ThemeContext';
import { isPresent } from '@/utils/collections';

import { RowLabel } from './RowLabel';

export const ROW_CLASS_NAME =
  'min-h-[60px] flex-row items-center gap-3 border-t border-border px-4 py-2';

interface SettingsRowProps {
  leading?: ReactElement;
  label: string;
  description?: string;
  value?: string;
  hasChevron?: boolean;
  onPress: () => void;
}

export function SettingsRow({
  leading,
  label,
  description,
  value,
  hasChevron = true,
  onPress,
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      aria-label={[label, description, value].filter(isPresent).join(', ')}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:bg-surface-muted`}
    >
      {leading}
      <RowLabel label={label} description={description} value={value} />
      {hasChevron && (
        <View className="-ml-2">
          <Icon name="chevron-right" size={18} color={colors.textSecondary} />
        </View>
      )}
    </Pressable>
  );
}
