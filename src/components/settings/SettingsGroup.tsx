import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';

interface SettingsGroupProps extends PropsWithChildren {
  title?: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
  footnote?: string;
}

/** A card of rows. Every row draws its own top border; the card clips the first one. */
export function SettingsGroup({
  title,
  action,
  footnote,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <View>
      {title && (
        <View className="flex-row items-end justify-between gap-3">
          <View className="shrink px-2 pb-2">
            <SectionLabel>{title}</SectionLabel>
          </View>
          {action && (
            <Pressable
              role="button"
              aria-label={action.accessibilityLabel}
              onPress={action.onPress}
              className="min-h-11 min-w-11 shrink justify-end px-2 pb-1.5 active:opacity-50"
            >
              <Text size="small" weight="semibold" tone="accent" className="text-right">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
      <View className="overflow-hidden rounded-group border border-border bg-surface">
        <View className="-mt-px">{children}</View>
      </View>
      {footnote && (
        <Text size="caption" tone="secondary" className="px-2 pt-2">
          {footnote}
        </Text>
      )}
    </View>
  );
}
