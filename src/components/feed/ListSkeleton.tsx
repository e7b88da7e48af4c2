import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useSetting } from '@/hooks/useSettings';

import { CardSurface } from './CardSurface';
import { ListCell } from './ListCell';

/** Cards of the shape that the reader's settings give. */
export function ListSkeleton({ cardCount }: { cardCount: number }): ReactElement {
  const showImages = useSetting('showImages');
  const hasThumbnail = useSetting('cardDensity') === 'comfortable' && showImages;

  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <ListCell key={index}>
          <CardSurface>
            <View className="flex-row gap-3 py-3.5 pl-4 pr-3.5">
              <View className="flex-1 gap-2.5 pt-1">
                <SkeletonBlock className="h-3.5 w-full rounded-full" />
                <SkeletonBlock className="h-3.5 w-3/4 rounded-full" />
                <View className="mt-auto flex-row items-center gap-1.5">
                  <SkeletonBlock className="h-[18px] w-[18px] rounded-[5px]" />
                  <SkeletonBlock className="h-2.5 w-2/5 rounded-full" />
                </View>
              </View>
              {hasThumbnail && <SkeletonBlock className="h-20 w-20 rounded-[14px]" />}
            </View>
          </CardSurface>
        </ListCell>
      ))}
    </Skeleton>
  );
}
