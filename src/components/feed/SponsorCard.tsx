import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { Text } from '@/components/ui/Text';
import { useOpenLink } from '@/components/ui/useOpenLink';
import type { Sponsor } from '@/domain/sources';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/theme/ThemeContext';

/** Filled and labelled whatever the divider setting, so that it never passes for an article. */
export function SponsorCard({ sponsor }: { sponsor: Sponsor }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const openLink = useOpenLink();
  const language = useSetting('language');
  const showDividers = useSetting('showDividers');
  const label = t`Sponsored`;
  const title = sponsor.title[language];
  const text = sponsor.text[language];

  return (
    <ScalePressable
      role="link"
      aria-label={[label, sponsor.advertiser, title, text].join(', ')}
      onPress={() => openLink(sponsor.link)}
      className={showDividers ? '' : 'px-3 py-2'}
    >
      <View className="gap-1 rounded-card bg-surface-muted px-4 py-3.5">
        <View className="mb-1 flex-row items-center gap-2">
          <View className="rounded-md bg-warning-muted px-1.5 py-0.5">
            <Text size="overline" weight="bold" tone="warning">
              {label}
            </Text>
          </View>
          <Text size="caption" tone="secondary" numberOfLines={1} className="flex-1">
            {sponsor.advertiser}
          </Text>
          <Icon name="arrow-up-right" size={16} color={colors.textSecondary} />
        </View>
        <Text weight="semibold">{title}</Text>
        <Text size="small" tone="secondary">
          {text}
        </Text>
      </View>
    </ScalePressable>
  );
}
