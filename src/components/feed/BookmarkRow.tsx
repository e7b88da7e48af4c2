import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { playLightHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ArticleCard } from '@/domain/article';
import { useTheme } from '@/theme/ThemeContext';
import { logError } from '@/utils/logError';

import { ArticleListItem } from './ArticleListItem';
import { useRemoveBookmark } from './useCardActions';

/** A swipe of this distance removes the bookmark on release; a shorter one springs back. */
const REMOVE_DISTANCE = 110;

/** `translation` is the card's horizontal offset, which is negative during the swipe. */
function RemoveIndicator({ translation }: { translation: SharedValue<number> }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: Math.min(-translation.get() / REMOVE_DISTANCE, 1),
  }));

  return (
    <Animated.View aria-hidden style={[{ flex: 1 }, fadeStyle]}>
      <View className="flex-1 items-end justify-center rounded-card bg-danger px-6">
        <View className="items-center gap-1">
          <Icon name="trash-2" color={colors.onAccent} />
          <Text size="caption" weight="bold" tone="onAccent">
            {t`Remove`}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

interface BookmarkRowProps {
  card: ArticleCard;
  onLongPress: (card: ArticleCard) => void;
}

export function BookmarkRow({ card, onLongPress }: BookmarkRowProps): ReactElement {
  const removeBookmark = useRemoveBookmark();
  // The release that ends a swipe must not count as a press of the card.
  const [isSwiping, setIsSwiping] = useState(false);

  function handleSwipe(): void {
    playLightHaptic();
    removeBookmark(card.id).catch(logError);
  }

  return (
    <Swipeable
      rightThreshold={REMOVE_DISTANCE}
      overshootRight={false}
      containerStyle={{ overflow: 'visible' }}
      renderRightActions={(_progress, translation) => <RemoveIndicator translation={translation} />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableWillOpen={handleSwipe}
    >
      <ArticleListItem
        card={card}
        variant="compact"
        isDisabled={isSwiping}
        onLongPress={onLongPress}
      />
    </Swipeable>
  );
}
