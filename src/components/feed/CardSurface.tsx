import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting } from '@/hooks/useSettings';

interface CardSurfaceProps extends PropsWithChildren {
  isLarge?: boolean;
  isSelected?: boolean;
}

/** With dividers off the border is transparent, not absent, so a selection changes no size. */
export function CardSurface({
  isLarge = false,
  isSelected = false,
  children,
}: CardSurfaceProps): ReactElement {
  const restingColors = useSetting('showDividers')
    ? 'border-border bg-surface'
    : 'border-transparent bg-background';

  return (
    <View
      className={clsx(
        'overflow-hidden border',
        isLarge ? 'rounded-card-large' : 'rounded-card',
        isSelected ? 'border-accent bg-accent-muted' : restingColors,
      )}
    >
      {children}
    </View>
  );
}
