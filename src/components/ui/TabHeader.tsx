import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { LargeTitle, MAX_TITLE_FONT_SCALE } from './LargeTitle';
import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  caption?: string;
  actions?: ReactNode;
}

export function TabHeader({ title, caption, actions }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-end gap-2 pb-3 pl-5 pr-4 pt-3">
      <View className="min-h-11 flex-1 justify-center">
        {caption && (
          <Text
            size="small"
            tone="secondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {caption}
          </Text>
        )}
        <LargeTitle>{title}</LargeTitle>
      </View>
      {actions}
    </View>
  );
}
