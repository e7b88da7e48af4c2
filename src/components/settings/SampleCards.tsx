import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { ArticleCardView } from '@/components/feed/ArticleCardView';
import { ListCell } from '@/components/feed/ListCell';
import { formatAge } from '@/components/feed/timeLabels';
import { MINUTE_MS, toTimestamp } from '@/domain/time';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useSettings } from '@/hooks/useSettings';
import { SAMPLE_IMAGE_COLORS } from '@/theme/palette';

const SAMPLE_AGE_MS = 5 * MINUTE_MS;

function SampleImage(): ReactElement {
  const { sky, sun, farField, nearField } = SAMPLE_IMAGE_COLORS;
  return (
    <Svg width="100%" height="100%" viewBox="0 0 200 100" preserveAspectRatio="xMidYMid slice">
      <Rect width={200} height={100} fill={sky} />
      <Circle cx={116} cy={46} r={16} fill={sun} />
      <Path d="M0 66Q45 46 100 62T200 56V100H0z" fill={farField} />
      <Path d="M0 84Q70 66 130 79T200 80V100H0z" fill={nearField} />
    </Svg>
  );
}

/** Two cards as My feed would draw them with the current settings. */
export function SampleCards(): ReactElement {
  const { t, i18n } = useLingui();
  const { expandedMode, showImages } = useSettings();
  const nowMs = useCurrentTime();
  const samples = [
    {
      title: t`This is how a headline looks in your feed`,
      isExpanded: expandedMode === 'always',
    },
    {
      title: t`Top stories can take more room`,
      isExpanded: expandedMode !== 'never',
    },
  ];

  return (
    // ListCell has the list's gutters, which replace the form's.
    <View className="-mx-4">
      {samples.map(({ title, isExpanded }) => (
        <ListCell key={title}>
          <ArticleCardView
            variant={isExpanded && showImages ? 'expanded' : 'compact'}
            title={title}
            summary={t`An expanded card adds a large image and a short summary of the story.`}
            publisher={{ id: 'hortai', name: t`Hortai`, logoUrl: null }}
            age={formatAge(i18n, toTimestamp(nowMs - SAMPLE_AGE_MS), nowMs).short}
            image={<SampleImage />}
          />
        </ListCell>
      ))}
    </View>
  );
}
