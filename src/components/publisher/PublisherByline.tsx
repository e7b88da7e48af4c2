import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';

import { PublisherLogo, type PublisherIdentity } from './PublisherLogo';

// At a larger scale the trailing text leaves no width for the name.
const MAX_FONT_SCALE = 1.4;

interface PublisherBylineProps extends PropsWithChildren {
  /** Undefined for an outlet that is no longer in the catalog. */
  publisher: PublisherIdentity | undefined;
  trailingText: string;
  logoSize?: number;
}

/** One line: logo, name, `trailingText`, then `children`. Only the name is ever truncated. */
export function PublisherByline({
  publisher,
  trailingText,
  logoSize = 18,
  children,
}: PublisherBylineProps): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      {publisher && <PublisherLogo publisher={publisher} size={logoSize} />}
      {publisher && (
        <Text
          size="overline"
          weight="bold"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          className="shrink"
        >
          {publisher.name}
        </Text>
      )}
      <Text
        size="caption"
        tone="secondary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        className="shrink-0"
      >
        {publisher ? `· ${trailingText}` : trailingText}
      </Text>
      {children}
    </View>
  );
}
