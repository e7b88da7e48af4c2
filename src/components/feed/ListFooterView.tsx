import { useLingui } from '@lingui/react/macro';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { ListFooter } from '@/hooks/useArticleList';
import { useTheme } from '@/theme/ThemeContext';

import { ListSkeleton } from './ListSkeleton';

interface FooterMessageProps extends PropsWithChildren {
  icon: IconName;
  message: string;
}

function FooterMessage({ icon, message, children }: FooterMessageProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View className="items-center gap-2 px-8 pb-toast pt-5">
      <Icon name={icon} size={22} color={colors.textSecondary} />
      <Text size="small" tone="secondary" className="text-center">
        {message}
      </Text>
      {children}
    </View>
  );
}

interface ListFooterViewProps {
  footer: ListFooter;
  onRetry: () => void;
}

export function ListFooterView({ footer, onRetry }: ListFooterViewProps): ReactElement {
  const { t } = useLingui();

  switch (footer) {
    // A visible footer always starts a load, so both states look the same and nothing jumps.
    case 'idle':
    case 'loading':
      return <ListSkeleton cardCount={1} />;
    case 'error':
      return (
        <FooterMessage icon="alert-triangle" message={t`Couldn't load older news`}>
          <Button variant="secondary" label={t`Retry`} onPress={onRetry} />
        </FooterMessage>
      );
    case 'offline':
      return (
        <FooterMessage
          icon="wifi-off"
          message={t`That is all the saved news. Older news will load once you are connected.`}
        />
      );
    case 'end':
      return <FooterMessage icon="check-circle" message={t`No older news`} />;
  }
}
