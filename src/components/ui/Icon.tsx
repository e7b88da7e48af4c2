import Feather from '@expo/vector-icons/Feather';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/theme/ThemeContext';

/** Icons that Feather lacks, on its 24-point grid with its stroke. */
const DRAWN_ICONS = {
  pin: { isFilled: false, path: 'M8 3h8M9.5 3v6.5L6 14v1.5h12V14l-3.5-4.5V3M12 15.5V22' },
  newspaper: {
    isFilled: false,
    path: 'M7 4h14v14a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9h4M7 4v14a2 2 0 0 1-2 2M11 8.5h6M11 12h6M11 15.5h3',
  },
  'bookmark-filled': { isFilled: true, path: 'M7 3h10a2 2 0 0 1 2 2v16l-7-5-7 5V5a2 2 0 0 1 2-2z' },
};

type DrawnIconName = keyof typeof DRAWN_ICONS;
export type IconName = keyof typeof Feather.glyphMap | DrawnIconName;

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the theme's primary text colour. */
  color?: string;
}

function isDrawnIcon(name: IconName): name is DrawnIconName {
  return name in DRAWN_ICONS;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const { colors } = useTheme();
  const iconColor = color ?? colors.textPrimary;

  return (
    <View aria-hidden>
      {isDrawnIcon(name) ? (
        <Svg width={size} height={size} viewBox="0 0 24 24">
          <Path
            d={DRAWN_ICONS[name].path}
            fill={DRAWN_ICONS[name].isFilled ? iconColor : 'none'}
            stroke={iconColor}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Feather name={name} size={size} color={iconColor} />
      )}
    </View>
  );
}
