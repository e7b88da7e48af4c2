import { UITextView } from '@bsky.app/react-native-uitextview';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { useOpenLink } from '@/components/ui/useOpenLink';
import type { Span } from '@/domain/body/blocks';
import { useIsScreenReaderEnabled } from '@/hooks/useIsScreenReaderEnabled';
import { useTheme } from '@/theme/ThemeContext';

import { useBlockGap, useTypography, type TextVariant, type Typography } from './useTypography';

interface SelectableTextProps {
  paragraphs: readonly Span[][];
  variant?: TextVariant;
}

function getFontFace({ font, isBold }: Typography, span: Span): TextStyle {
  if (isBold || span.isBold) return span.isItalic ? font.boldItalic : font.bold;
  return span.isItalic ? font.italic : font.regular;
}

/**
 * Paragraphs in one native text view, so that a selection can cross them. It is a UITextView on
 * iOS, where React Native's Text can only be copied whole, and a selectable Text on Android.
 */
export function SelectableText({
  paragraphs,
  variant = 'body',
}: SelectableTextProps): ReactElement {
  const { colors } = useTheme();
  const typography = useTypography(variant);
  const paragraphGap = useBlockGap();
  const openLink = useOpenLink();
  // The UITextView does not expose its links and role to VoiceOver; React Native's Text does.
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const { fontSize, lineHeight, color } = typography;
  // A text view has no paragraph margins: the gap is an empty line in the style of the root.
  const gapStyle = paragraphs.length > 1 && {
    fontSize: paragraphGap / 2,
    lineHeight: paragraphGap,
  };
  const textStyle = { fontSize, lineHeight, color };

  function renderSpan(span: Span, index: number): ReactElement {
    const { text, href } = span;
    const fontFace = getFontFace(typography, span);
    return href === null ? (
      <UITextView key={index} style={fontFace}>
        {text}
      </UITextView>
    ) : (
      <UITextView
        key={index}
        role="link"
        onPress={() => openLink(href)}
        style={{ ...fontFace, color: colors.accent, textDecorationLine: 'underline' }}
      >
        {text}
      </UITextView>
    );
  }

  return (
    <UITextView
      selectable
      uiTextView={!isScreenReaderEnabled}
      role={variant === 'heading2' || variant === 'heading3' ? 'heading' : undefined}
      style={[textStyle, gapStyle]}
    >
      {paragraphs.map((spans, index) => (
        <UITextView key={index}>
          {index > 0 && '\n'}
          <UITextView style={textStyle}>
            {spans.map(renderSpan)}
            {index < paragraphs.length - 1 && '\n'}
          </UITextView>
        </UITextView>
      ))}
    </UITextView>
  );
}
