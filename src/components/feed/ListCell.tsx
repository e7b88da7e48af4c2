import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useSetting } from '@/hooks/useSettings';

/** The gutters of one row and the gap below it. Without dividers the cards' padding is the gap. */
export function ListCell({ children }: PropsWithChildren): ReactElement {
  const showDividers = useSetting('showDividers');
  const gap = useSetting('cardDensity') === 'compact' ? 'pb-1.5' : 'pb-2.5';

  return (
    <View
      className={clsx('w-full max-w-column self-center', showDividers ? ['px-4', gap] : 'px-1')}
    >
      {children}
    </View>
  );
}
