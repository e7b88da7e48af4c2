import type { ReactElement } from 'react';

import { Text } from './Text';

// The title is already twice the body size; at a larger scale single words no longer fit a line.
const MAX_FONT_SCALE = 1.3;

/** A tab's title. The last of several words takes the accent colour. */
export function LargeTitle({ children: title }: { children: string }): ReactElement {
  const lastSpaceIndex = title.lastIndexOf(' ');
  const hasAccent = lastSpaceIndex > 0;

  return (
    <Text role="heading" size="display" weight="extrabold" maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {hasAccent ? title.slice(0, lastSpaceIndex) : title}
      {hasAccent && (
        <Text size="display" weight="extrabold" tone="accent">
          {title.slice(lastSpaceIndex)}
        </Text>
      )}
    </Text>
  );
}
