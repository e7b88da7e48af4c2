import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const SIZE_CLASSES = {
  display: 'text-display',
  headline: 'text-headline',
  title: 'text-title',
  subtitle: 'text-subtitle',
  regular: 'text-regular',
  small: 'text-small',
  caption: 'text-caption',
  overline: 'text-overline uppercase',
  tab: 'text-tab',
};

const WEIGHT_CLASSES = {
  regular: 'font-sans',
  medium: 'font-sans-medium',
  semibold: 'font-sans-semibold',
  bold: 'font-sans-bold',
  extrabold: 'font-sans-extrabold',
};

const TONE_CLASSES = {
  primary: 'text-primary',
  body: 'text-body',
  secondary: 'text-secondary',
  accent: 'text-accent',
  onAccent: 'text-on-accent',
  warning: 'text-warning',
  danger: 'text-danger',
  white: 'text-white',
};

export type TextTone = keyof typeof TONE_CLASSES;

export interface TextProps extends NativeTextProps {
  size?: keyof typeof SIZE_CLASSES;
  weight?: keyof typeof WEIGHT_CLASSES;
  tone?: TextTone;
  className?: string;
}

/** Interface text. `className` is for layout; size, weight and colour are props. */
export function Text({
  size = 'regular',
  weight = 'regular',
  tone = 'primary',
  className,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      className={clsx(SIZE_CLASSES[size], WEIGHT_CLASSES[weight], TONE_CLASSES[tone], className)}
      {...props}
    />
  );
}
