import type { ReactElement } from 'react';

import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useListWidth } from '@/hooks/useListWidth';

import { Text } from './Text';

// The title is already twice the body size; at a larger scale single words no longer fit a line.
export const MAX_TITLE_FONT_SCALE = 1.3;
// In a narrower list a two-word title at the display size wraps beside two round buttons.
const MIN_WIDTH_WITH_DISPLAY_SIZE = 340;

/** A tab's title. The last of several words takes the accent colour. */
export function LargeTitle({ children: title }: { children: string }): ReactElement {
  const isNarrow = useListWidth() < MIN_WIDTH_WITH_DISPLAY_SIZE;
  const size = useIsShortWindow() || isNarrow ? 'headline' : 'display';
  const lastSpaceIndex = title.lastIndexOf(' ');
  const hasAccent = lastSpaceIndex > 0;

  return (
    <Text
      role="heading"
      size={size}
      weight="extrabold"
      maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
    >
      {hasAccent ? title.slice(0, lastSpaceIndex) : title}
      {hasAccent && (
        <Text size={size} weight="extrabold" tone="accent">
          {title.slice(lastSpaceIndex)}
        </Text>
      )}
    </Text>
  );
}
