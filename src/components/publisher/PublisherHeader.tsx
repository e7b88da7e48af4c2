import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useUnreadCounts } from '@/hooks/useReadState';
import { usePublisher } from '@/hooks/useSources';

import { PublisherLogo } from './PublisherLogo';
import { useUnreadLabel } from './useUnreadLabel';

const MAX_FONT_SCALE = 1.4;

export function PublisherHeader({ publisherId }: { publisherId: string }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const publisher = usePublisher(publisherId);
  const unreadLabel = useUnreadLabel(useUnreadCounts().get(publisherId) ?? 0);

  return (
    <View className="w-full max-w-column flex-row items-center gap-3 self-center px-4 pb-3 pt-2">
      <RoundButton icon="chevron-left" label={t`Back`} onPress={() => navigation.goBack()} />
      {publisher && (
        <>
          <View className="flex-1">
            <Text
              role="heading"
              size="subtitle"
              weight="extrabold"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {publisher.name}
            </Text>
            <Text size="caption" tone="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {unreadLabel}
            </Text>
          </View>
          <PublisherLogo publisher={publisher} size={44} />
        </>
      )}
    </View>
  );
}
