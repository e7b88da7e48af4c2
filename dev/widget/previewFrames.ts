import { createIosEnvironment, type WidgetPlatform } from './layoutRuntime';

export interface PreviewFrame {
  title: string;
  platform: WidgetPlatform;
  widgetName: string;
  environment: object;
  width: number;
  height: number;
  fontScale?: number;
  isTinted?: boolean;
}

function createIosFrames(
  sizeName: string,
  widgetFamily: string,
  heights: { regular: number; smallest: number },
): PreviewFrame[] {
  const frame: PreviewFrame = {
    title: `iOS ${sizeName}`,
    platform: 'ios',
    widgetName: 'Headlines',
    environment: createIosEnvironment({ widgetFamily }),
    width: 364,
    height: heights.regular,
  };
  return [
    frame,
    {
      ...frame,
      title: `${frame.title}, tinted`,
      environment: createIosEnvironment({ widgetFamily, widgetRenderingMode: 'accented' }),
      isTinted: true,
    },
    {
      ...frame,
      title: `${frame.title}, small phone, largest text`,
      width: 321,
      height: heights.smallest,
      fontScale: 1.16,
    },
  ];
}

function createAndroidFrames(sizeName: string, widgetName: string, height: number): PreviewFrame[] {
  const frame: PreviewFrame = {
    title: `Android ${sizeName}`,
    platform: 'android',
    widgetName,
    environment: {},
    width: 364,
    height,
  };
  return [
    frame,
    { ...frame, title: `${frame.title}, 150% text`, fontScale: 1.5 },
    { ...frame, title: `${frame.title}, narrow`, width: 220 },
  ];
}

export const PREVIEW_FRAMES: PreviewFrame[] = [
  ...createIosFrames('medium', 'systemMedium', { regular: 170, smallest: 148 }),
  ...createIosFrames('large', 'systemLarge', { regular: 382, smallest: 324 }),
  ...createAndroidFrames('medium', 'Headlines', 172),
  ...createAndroidFrames('large', 'LargeHeadlines', 382),
];
