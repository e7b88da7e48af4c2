import { HStack, Image, Link, Rectangle, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityHidden,
  accessibilityLabel,
  aspectRatio,
  background,
  clipShape,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  multilineTextAlignment,
  padding,
  resizable,
  widgetAccentedRenderingMode,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { dataUri as logoUri } from '../../assets/widget-logo.json';
import { createInitialProps, type LayoutProps } from './layoutProps';
import type { WidgetHeadline, WidgetSnapshot, WidgetTime } from './WidgetSnapshot';

// The directive turns this function into a string that the widget extension evaluates. It can
// reference only its parameters and the exports of @expo/ui, so its helpers are nested in it.
function HeadlinesLayout(props: LayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const supportedVersion: WidgetSnapshot['version'] = 1;
  const snapshot = props.snapshot?.version === supportedVersion ? props.snapshot : undefined;
  const isLarge = environment.widgetFamily === 'systemLarge';
  const headlines = snapshot?.headlines.slice(0, isLarge ? 5 : 3) ?? [];
  const { appName, emptyText } = snapshot ?? getPlaceholderTexts();

  const themeColors =
    snapshot?.colors ?? props.placeholder.colorsByScheme[environment.colorScheme ?? 'light'];
  // The tinted and clear modes discard hue, so only opacity can separate these roles.
  const tintedColors = { textPrimary: '#FFFFFF', textSecondary: '#FFFFFFBF', border: '#FFFFFF33' };
  const colors = environment.widgetRenderingMode === 'fullColor' ? themeColors : tintedColors;
  const captionStyle = [
    font({ textStyle: 'caption2' }),
    foregroundStyle(colors.textSecondary),
    lineLimit(1),
  ];

  function getPlaceholderTexts(): Pick<WidgetSnapshot, 'appName' | 'emptyText'> {
    const { textsByLanguage } = props.placeholder;
    const language = new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0] ?? 'en';
    const texts = textsByLanguage[language] ?? textsByLanguage.en;
    return { appName: texts.appName, emptyText: texts.noSnapshot };
  }

  function formatTime(time: WidgetTime): string {
    // WidgetKit renders a future entry in advance, and may render a past entry again.
    const displayDate = new Date(Math.max(environment.date?.getTime() ?? 0, Date.now()));
    const isSameDay = new Date(time.timestamp).toDateString() === displayDate.toDateString();
    return isSameDay ? time.sameDayText : time.otherDayText;
  }

  function renderImage(uri: string, size: number, cornerRadius: number): ReactElement {
    return (
      <Image
        uiImage={uri}
        modifiers={[
          resizable(),
          widgetAccentedRenderingMode('desaturated'),
          aspectRatio({ contentMode: 'fill' }),
          frame({ width: size, height: size }),
          clipShape('roundedRectangle', cornerRadius),
          accessibilityHidden(),
        ]}
      />
    );
  }

  function renderHeader(): ReactElement {
    const updateText = snapshot?.updatedAt && formatTime(snapshot.updatedAt);
    const label = updateText ? `${appName}, ${updateText}` : appName;
    return (
      <Link destination={props.feedUrl} modifiers={[accessibilityLabel(label)]}>
        <HStack spacing={6} modifiers={[padding({ bottom: 2 })]}>
          {renderImage(props.logoUri, 20, 6)}
          <Text
            modifiers={[
              font({ textStyle: 'footnote', weight: 'bold' }),
              foregroundStyle(colors.textPrimary),
              lineLimit(1),
            ]}
          >
            {appName}
          </Text>
          <Spacer />
          {updateText ? <Text modifiers={captionStyle}>{updateText}</Text> : null}
        </HStack>
      </Link>
    );
  }

  function renderHeadline(headline: WidgetHeadline): ReactElement {
    const { title, publisherName, thumbnailUri } = headline;
    const time = formatTime(headline.publishedAt);
    return (
      <Link
        key={headline.articleId}
        destination={headline.url}
        modifiers={[accessibilityLabel(`${title}, ${publisherName}, ${time}`)]}
      >
        <HStack spacing={12} modifiers={[frame({ maxHeight: isLarge ? 70 : 46 })]}>
          <VStack
            alignment="leading"
            spacing={1}
            modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}
          >
            <Text
              modifiers={[
                font({ textStyle: 'footnote', weight: 'semibold', leading: 'tight' }),
                foregroundStyle(colors.textPrimary),
                multilineTextAlignment('leading'),
                lineLimit(isLarge ? 2 : 1),
              ]}
            >
              {title}
            </Text>
            <Text modifiers={captionStyle}>
              {isLarge ? `${publisherName} · ${time}` : publisherName}
            </Text>
          </VStack>
          {isLarge && thumbnailUri ? renderImage(thumbnailUri, 48, 10) : null}
        </HStack>
      </Link>
    );
  }

  function renderRow(headline: WidgetHeadline, index: number): (ReactElement | null)[] {
    const divider = (
      <Rectangle modifiers={[foregroundStyle(colors.border), frame({ height: 1 })]} />
    );
    return [index > 0 ? divider : null, renderHeadline(headline)];
  }

  function renderEmptyText(): ReactElement {
    return (
      <Text
        modifiers={[
          font({ textStyle: 'callout' }),
          foregroundStyle(colors.textSecondary),
          frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'leading' }),
        ]}
      >
        {emptyText}
      </Text>
    );
  }

  // iOS 16 reports no content margins and ignores containerBackground. Later versions would tint
  // an ordinary background into an opaque block.
  const backgroundModifier = environment.widgetContentMargins
    ? containerBackground(themeColors.background, 'widget')
    : background(themeColors.background);

  return (
    <VStack
      spacing={0}
      modifiers={[
        padding({ horizontal: 16, top: 12, bottom: 6 }),
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'top' }),
        backgroundModifier,
        // The largest text size at which every row fits the smallest phone's widget.
        dynamicTypeSize({ max: 'xLarge' }),
        widgetURL(props.feedUrl),
      ]}
    >
      {renderHeader()}
      {headlines.length > 0 ? headlines.map(renderRow) : renderEmptyText()}
    </VStack>
  );
}

const initialProps = createInitialProps(logoUri);
const widget = createWidget('Headlines', HeadlinesLayout, initialProps);

export function updateWidgets(snapshot: WidgetSnapshot): void {
  const props = { ...initialProps, snapshot };
  const now = new Date();
  const nextMidnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  // The second entry makes WidgetKit display the times with their date while the app is closed.
  widget.updateTimeline([
    { date: now, props },
    { date: nextMidnight, props },
  ]);
}
