import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { Pressable, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';

import { Icon } from './Icon';

interface SearchFieldProps extends TextInputProps {
  /** Also the accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const { t } = useLingui();
  const { kind, colors } = useTheme();

  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-control bg-surface-muted pl-4">
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        // In landscape Android's full-screen editor would cover the suggestions and results.
        disableFullscreenUI
        enterKeyHint="search"
        keyboardAppearance={kind}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        className="min-h-12 min-w-0 flex-1 font-sans text-[16px] text-primary"
        {...props}
      />
      {props.value !== '' && (
        <Pressable
          role="button"
          aria-label={t`Clear text`}
          onPress={() => props.onChangeText('')}
          className="h-12 w-11 items-center justify-center active:opacity-50"
        >
          <Icon name="x" size={18} color={colors.textSecondary} />
        </Pressable>
      )}
    </View>
  );
}
