// Renders every raster image in assets/ from icon.svg and widget-preview.html.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { chromium, type Page } from '@playwright/test';

import { findChromium } from './findChromium';

interface IconVariant {
  fileName: string;
  size: number;
  css: string;
}

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const NO_BACKGROUND = '#background { display: none }';
// Android's masks only preserve a circle of 66 dp within the 108 dp canvas.
const SAFE_ZONE = '#glyph { transform: scale(0.66); transform-origin: center }';
const SINGLE_COLOR = '#corner { fill: white; stroke: white }';

const WIDGET_LOGO: IconVariant = {
  fileName: 'widget-logo.png',
  size: 60,
  css: '#background { rx: 300px }',
};

const VARIANTS: IconVariant[] = [
  { fileName: 'icon.png', size: 1024, css: '' },
  { fileName: 'icon-foreground.png', size: 1024, css: NO_BACKGROUND + SAFE_ZONE },
  { fileName: 'icon-monochrome.png', size: 1024, css: NO_BACKGROUND + SAFE_ZONE + SINGLE_COLOR },
  { fileName: 'splash-icon.png', size: 1024, css: NO_BACKGROUND },
  WIDGET_LOGO,
];

async function renderVariant(page: Page, svg: string, variant: IconVariant): Promise<void> {
  await page.setViewportSize({ width: variant.size, height: variant.size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${variant.css}</style>${svg}`,
  );
  await page.screenshot({
    path: path.join(ASSETS_DIRECTORY, variant.fileName),
    omitBackground: true,
  });
}

async function renderWidgetPreviews(page: Page): Promise<void> {
  await page.goto(pathToFileURL(path.join(ASSETS_DIRECTORY, 'widget-preview.html')).href);
  for (const size of ['medium', 'large']) {
    await page.locator(`#${size}`).screenshot({
      path: path.join(ASSETS_DIRECTORY, `widget-preview-${size}.png`),
      omitBackground: true,
    });
  }
}

/** The iOS extension has no asset catalog, so its layout receives the logo as a data URI. */
async function writeLogoDataUri(): Promise<void> {
  const base64 = await readFile(path.join(ASSETS_DIRECTORY, WIDGET_LOGO.fileName), 'base64');
  const json = JSON.stringify({ dataUri: `data:image/png;base64,${base64}` }, null, 2);
  await writeFile(path.join(ASSETS_DIRECTORY, 'widget-logo.json'), `${json}\n`);
}

async function generateIcons(): Promise<void> {
  const svg = await readFile(path.join(ASSETS_DIRECTORY, 'icon.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    for (const variant of VARIANTS) {
      await renderVariant(page, svg, variant);
    }
    await renderWidgetPreviews(await browser.newPage({ deviceScaleFactor: 2 }));
  } finally {
    await browser.close();
  }
  await writeLogoDataUri();
}

void generateIcons();
