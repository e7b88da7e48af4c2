import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { TileGrid } from '@/components/ui/TileGrid';
import { useUnreadCounts } from '@/hooks/useReadState';

import type { PublisherIdentity } from './PublisherLogo';
import { PublisherTile } from './PublisherTile';

const MIN_TILE_WIDTH = 144;
const SKELETON_TILE_COUNT = 6;

interface PublisherGridProps {
  publishers: PublisherIdentity[];
  onSelect: (publisherId: string) => void;
}

export function PublisherGrid({ publishers, onSelect }: PublisherGridProps): ReactElement {
  const unreadCounts = useUnreadCounts();
  return (
    <TileGrid minTileWidth={MIN_TILE_WIDTH}>
      {publishers.map((publisher) => (
        <PublisherTile
          key={publisher.id}
          publisher={publisher}
          unreadCount={unreadCounts.get(publisher.id) ?? 0}
          onPress={() => onSelect(publisher.id)}
        />
      ))}
    </TileGrid>
  );
}

export function PublisherGridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <TileGrid minTileWidth={MIN_TILE_WIDTH}>
        {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
          <View
            key={index}
            className="items-center gap-3.5 rounded-card-large border border-border bg-surface py-5"
          >
            <SkeletonBlock className="h-14 w-14 rounded-control" />
            <SkeletonBlock className="h-3.5 w-3/5 rounded-full" />
            <SkeletonBlock className="h-2.5 w-1/3 rounded-full" />
          </View>
        ))}
      </TileGrid>
    </Skeleton>
  );
}
