import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { useSetting } from '@/hooks/useSettings';

import { useLeadImageAspectRatio } from './LeadImage';

const PARAGRAPH_LINE_WIDTHS = ['w-full', 'w-11/12', 'w-full', 'w-3/5'];

function ParagraphSkeleton(): ReactElement {
  return (
    <View className="mb-5 gap-3 pt-1.5">
      {PARAGRAPH_LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} className={`h-3.5 rounded-full ${width}`} />
      ))}
    </View>
  );
}

function HeaderSkeleton(): ReactElement {
  const showImages = useSetting('showImages');
  const aspectRatio = useLeadImageAspectRatio();

  return (
    <View className="mb-5 gap-3">
      {showImages && (
        <View className="mb-1 w-full rounded-group bg-border" style={{ aspectRatio }} />
      )}
      <SkeletonBlock className="h-4 w-1/2 rounded-full" />
      <SkeletonBlock className="h-6 w-full rounded-full" />
      <SkeletonBlock className="h-6 w-3/4 rounded-full" />
    </View>
  );
}

export function ArticleSkeleton({ hasHeader = false }: { hasHeader?: boolean }): ReactElement {
  return (
    <Skeleton>
      {hasHeader && <HeaderSkeleton />}
      <ParagraphSkeleton />
      <ParagraphSkeleton />
    </Skeleton>
  );
}
