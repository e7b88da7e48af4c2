import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { createTintBackground, ICON_TINTS, type IconTint } from '@/theme/palette';
import { useTheme } from '@/theme/ThemeContext';

export function IconCircle({ icon, tint }: { icon: IconName; tint: IconTint }): ReactElement {
  const color = ICON_TINTS[tint][useTheme().kind];
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full"
      style={{ backgroundColor: createTintBackground(color) }}
    >
      <Icon name={icon} size={18} color={color} />
    </View>
  );
}
