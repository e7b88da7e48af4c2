import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface SheetActionProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function SheetAction({ icon, label, onPress }: SheetActionProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="-mx-2 min-h-14 flex-row items-center gap-3 rounded-control p-2 active:bg-surface-muted"
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-surface-muted">
        <Icon name={icon} size={18} />
      </View>
      <Text weight="medium" className="flex-1">
        {label}
      </Text>
    </Pressable>
  );
}
