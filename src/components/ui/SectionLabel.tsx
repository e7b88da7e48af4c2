import type { ReactElement } from 'react';

import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" size="caption" weight="bold" tone="secondary" className="uppercase">
      {children}
    </Text>
  );
}
