import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';

import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { PublisherSettings } from '@/components/settings/PublisherSettings';
import { RubricSettings } from '@/components/settings/RubricSettings';
import { FormScreen } from '@/components/ui/FormScreen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { FeedSettingsSection, RootScreenProps } from '@/navigation/routes';

export function FeedSettingsScreen({ route }: RootScreenProps<'FeedSettings'>): ReactElement {
  const { t } = useLingui();
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const [section, setSection] = useState<FeedSettingsSection>(route.params?.section ?? 'rubrics');

  return (
    <FormScreen title={t`Feed settings`} scrollRef={scrollRef}>
      <View className="gap-3">
        <SegmentedControl
          label={t`Feed settings`}
          segments={[
            { value: 'rubrics', label: t`Rubrics` },
            { value: 'publishers', label: t`Publishers` },
            { value: 'appearance', label: t`Appearance` },
          ]}
          value={section}
          onChange={setSection}
        />
        {section === 'rubrics' && <RubricSettings scrollRef={scrollRef} />}
        {section === 'publishers' && <PublisherSettings />}
        {section === 'appearance' && <AppearanceSettings />}
      </View>
    </FormScreen>
  );
}
