import './global.css';

import { vars } from 'nativewind';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { toColorVariable } from './colorVariables';
import { useTheme } from './ThemeContext';

/** Defines the variables behind the colour classes. The app's root and every modal need one. */
export function ThemeScope({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();
  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(([role, color]) => [toColorVariable(role), color]);
    return vars(Object.fromEntries(entries));
  }, [colors]);

  return (
    <View className="flex-1" style={variables}>
      {children}
    </View>
  );
}
