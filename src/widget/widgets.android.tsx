import { Box, Column, Image, LazyColumn, Row, Spacer, Text } from '@expo/ui/jetpack-compose';
import {
  background,
  cornerRadius,
  fillMaxSize,
  fillMaxWidth,
  height,
  openURL,
  padding,
  size,
} from '@expo/ui/jetpack-compose/modifiers';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import { createInitialProps, type LayoutProps } from './layoutProps';
import type { WidgetHeadline, WidgetSnapshot, WidgetTime } from './WidgetSnapshot';

interface AndroidLayoutProps extends LayoutProps {
  isLarge: boolean;
}

// The directive turns this function into a string that the widget runtime evaluates. It can
// reference only its parameters and the exports of @expo/ui, so its helpers are nested in it.
// That runtime ignores `weight` and arrangement spacing, so padding does their work.
function HeadlinesLayout(props: AndroidLayoutProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const supportedVersion: WidgetSnapshot['version'] = 1;
  const renderPeriodMs = 30 * 60 * 1000;
  const thumbnailSize = 48;
  const { isLarge } = props;
  const snapshot = props.snapshot?.version === supportedVersion ? props.snapshot : undefined;
  const headlines = snapshot?.headlines ?? [];
  const { appName, emptyText } = snapshot ?? getPlaceholderTexts();
  const colors =
    snapshot?.colors ?? props.placeholder.colorsByScheme[environment.colorScheme ?? 'light'];

  function getPlaceholderTexts(): Pick<WidgetSnapshot, 'appName' | 'emptyText'> {
    const { textsByLanguage } = props.placeholder;
    const language = new Intl.DateTimeFormat().resolvedOptions().locale.split('-')[0] ?? 'en';
    const texts = textsByLanguage[language] ?? textsByLanguage.en;
    return { appName: texts.appName, emptyText: texts.noSnapshot };
  }

  function formatTime(time: WidgetTime): string {
    // The text must remain true until the next periodic render, which may be after midnight.
    const nextRenderDate = new Date(Date.now() + renderPeriodMs);
    const isSameDay = new Date(time.timestamp).toDateString() === nextRenderDate.toDateString();
    return isSameDay ? time.sameDayText : time.otherDayText;
  }

  function renderHeader(): ReactElement {
    return (
      <Row
        verticalAlignment="center"
        modifiers={[fillMaxWidth(), padding(16, 12, 16, 4), openURL(props.feedUrl)]}
      >
        <Image source={{ uri: props.logoUri }} modifiers={[size(20, 20)]} />
        <Text
          color={colors.textPrimary}
          maxLines={1}
          style={{ fontSize: 14, fontWeight: 'bold' }}
          modifiers={[padding(6, 0, 8, 0)]}
        >
          {appName}
        </Text>
        {snapshot?.updatedAt ? (
          <Text
            color={colors.textSecondary}
            style={{ fontSize: 11, textAlign: 'end' }}
            modifiers={[fillMaxWidth()]}
          >
            {formatTime(snapshot.updatedAt)}
          </Text>
        ) : null}
      </Row>
    );
  }

  function renderHeadline(headline: WidgetHeadline): ReactElement {
    const { title, publisherName } = headline;
    const thumbnailUri = isLarge ? headline.thumbnailUri : undefined;
    const verticalPadding = isLarge ? 9 : 5;
    return (
      <Box
        contentAlignment="centerEnd"
        modifiers={[fillMaxWidth(), padding(0, verticalPadding, 0, verticalPadding)]}
      >
        <Column
          modifiers={[fillMaxWidth(), padding(0, 0, thumbnailUri ? thumbnailSize + 12 : 0, 0)]}
        >
          <Text
            color={colors.textPrimary}
            maxLines={isLarge ? 2 : 1}
            style={{ fontSize: 13, fontWeight: 'bold' }}
          >
            {title}
          </Text>
          <Text color={colors.textSecondary} maxLines={1} style={{ fontSize: 11 }}>
            {isLarge ? `${publisherName} · ${formatTime(headline.publishedAt)}` : publisherName}
          </Text>
        </Column>
        {thumbnailUri ? (
          <Image
            source={{ uri: thumbnailUri }}
            contentScale="crop"
            modifiers={[size(thumbnailSize, thumbnailSize), cornerRadius(10)]}
          />
        ) : null}
      </Box>
    );
  }

  function renderRow(headline: WidgetHeadline, index: number): ReactElement {
    const divider = <Spacer modifiers={[fillMaxWidth(), height(1), background(colors.border)]} />;
    return (
      <Column
        key={headline.articleId}
        modifiers={[fillMaxWidth(), padding(16, 0, 16, 0), openURL(headline.url)]}
      >
        {index > 0 ? divider : null}
        {renderHeadline(headline)}
      </Column>
    );
  }

  function renderEmptyText(): ReactElement {
    return (
      <Box
        contentAlignment="centerStart"
        modifiers={[fillMaxSize(), padding(16, 0, 16, 0), openURL(props.feedUrl)]}
      >
        <Text color={colors.textSecondary} style={{ fontSize: 16 }}>
          {emptyText}
        </Text>
      </Box>
    );
  }

  // The layout is told neither its size nor the font scale. A list lets the launcher display as
  // many rows as fit, and scroll to the others.
  return (
    <Column
      modifiers={[
        fillMaxSize(),
        background(colors.background),
        cornerRadius(24),
        padding(0, 0, 0, 8),
      ]}
    >
      {renderHeader()}
      {headlines.length > 0 ? (
        <LazyColumn modifiers={[fillMaxSize()]}>{headlines.map(renderRow)}</LazyColumn>
      ) : (
        renderEmptyText()
      )}
    </Column>
  );
}

// plugins/withAndroidWidgetResources.ts adds this drawable.
const initialProps = createInitialProps('widget_logo');
const mediumProps = { ...initialProps, isLarge: false };
const largeProps = { ...initialProps, isLarge: true };
const mediumWidget = createWidget<AndroidLayoutProps>('Headlines', HeadlinesLayout, mediumProps);
const largeWidget = createWidget<AndroidLayoutProps>('LargeHeadlines', HeadlinesLayout, largeProps);

export function updateWidgets(snapshot: WidgetSnapshot): void {
  mediumWidget.updateSnapshot({ ...mediumProps, snapshot });
  largeWidget.updateSnapshot({ ...largeProps, snapshot });
}
