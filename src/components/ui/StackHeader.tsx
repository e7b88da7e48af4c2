import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface StackHeaderProps {
  title?: string;
  actions?: ReactNode;
}

export function StackHeader({ title, actions }: StackHeaderProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();

  return (
    <View className="flex-row items-center gap-2 px-4 py-2">
      <RoundButton icon="chevron-left" label={t`Back`} onPress={() => navigation.goBack()} />
      <View className="flex-1">
        {title && (
          <Text
            role="heading"
            size="title"
            weight="extrabold"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
            className="pl-1"
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}
