import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { useTheme } from '@/theme/ThemeContext';

import { RowLabel } from './RowLabel';
import { SettingsRow } from './SettingsRow';

interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
}

interface OptionRowProps<Value> {
  leading: ReactElement;
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows the selected option and opens a sheet with all of them. */
export function OptionRow<Value extends string>({
  leading,
  label,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  function selectOption(option: Option<Value>): void {
    setIsOpen(false);
    onChange(option.value);
  }

  return (
    <>
      <SettingsRow
        leading={leading}
        label={label}
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label} className="gap-2">
            {options.map((option) => {
              const isSelected = option.value === value;
              return (
                <Pressable
                  key={option.value}
                  role="radio"
                  aria-label={option.label}
                  aria-checked={isSelected}
                  accessibilityHint={option.description}
                  onPress={() => selectOption(option)}
                  className={clsx(
                    'min-h-14 flex-row items-center gap-3 rounded-control border px-4 py-2.5 active:opacity-60',
                    isSelected ? 'border-accent bg-accent-muted' : 'border-border bg-surface',
                  )}
                >
                  <RowLabel label={option.label} description={option.description} />
                  <Icon
                    name={isSelected ? 'check-circle' : 'circle'}
                    color={isSelected ? colors.accent : colors.textSecondary}
                  />
                </Pressable>
              );
            })}
          </View>
        </Sheet>
      )}
    </>
  );
}
