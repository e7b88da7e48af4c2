import type { ReactElement } from 'react';

import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';

import { PublisherLogo, type PublisherIdentity } from './PublisherLogo';
import { useUnreadLabel } from './useUnreadLabel';

interface PublisherTileProps {
  publisher: PublisherIdentity;
  unreadCount: number;
  onPress: () => void;
}

export function PublisherTile({
  publisher,
  unreadCount,
  onPress,
}: PublisherTileProps): ReactElement {
  const unreadLabel = useUnreadLabel(unreadCount);

  return (
    <ScalePressable
      aria-label={`${publisher.name}, ${unreadLabel}`}
      onPress={onPress}
      containerStyle={{ flexGrow: 1 }}
      className="grow items-center rounded-card-large border border-border bg-surface px-2 py-5"
    >
      <PublisherLogo publisher={publisher} size={56} />
      <Text size="small" weight="bold" numberOfLines={2} className="mt-3 text-center">
        {publisher.name}
      </Text>
      <Text
        size="caption"
        weight={unreadCount > 0 ? 'semibold' : 'regular'}
        tone={unreadCount > 0 ? 'accent' : 'secondary'}
        className="mt-1 text-center"
      >
        {unreadLabel}
      </Text>
    </ScalePressable>
  );
}
