import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string }): ReactElement {
  const { colors } = useTheme();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View accessible role="alert" className="flex-row items-center gap-1.5 px-1">
      <Icon name="alert-circle" size={14} color={colors.danger} />
      <Text size="small" tone="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
