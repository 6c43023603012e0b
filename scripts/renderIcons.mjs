// Renders the PNG files in assets/ from assets/logo.svg.
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { getChromiumPath } from './chromiumPath.mjs';

const ASSETS_DIRECTORY = new URL('../assets/', import.meta.url);

const WHITE = '#FFFFFF';
const DARK_PRIMARY_COLOR = '#1EBB8D';
const ICON_GRADIENT = 'linear-gradient(45deg, #065F46, #0B7853 45%, #17A070)';

// Android guarantees only the central circle of 66 dp in a 108 dp layer. The logo's tip lies on a
// circle 1.21 times the logo's width, so the scale must not exceed 66 / 108 / 1.21 = 0.505.
const ADAPTIVE_LOGO_SCALE = 0.44;

const IMAGES = [
  { fileName: 'logo.png', size: 256 },
  { fileName: 'icon.png', size: 1024, logoScale: 0.72, background: ICON_GRADIENT },
  // White on transparent, so it is also the monochrome layer of the themed icon.
  { fileName: 'adaptive-foreground.png', size: 1024, logoScale: ADAPTIVE_LOGO_SCALE },
  { fileName: 'splash.png', size: 512 },
  { fileName: 'splash-dark.png', size: 512, color: DARK_PRIMARY_COLOR },
];

async function renderImage(page, logoSvg, image) {
  const { fileName, size, logoScale = 1, color = WHITE, background = 'transparent' } = image;
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: ${background} }
      svg { width: ${logoScale * size}px; color: ${color} }
    </style>
    ${logoSvg}`);
  await page.screenshot({
    path: fileURLToPath(new URL(fileName, ASSETS_DIRECTORY)),
    omitBackground: background === 'transparent',
  });
}

const logoSvg = await readFile(new URL('logo.svg', ASSETS_DIRECTORY), 'utf8');
const browser = await chromium.launch({ executablePath: getChromiumPath() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) {
    await renderImage(page, logoSvg, image);
    console.log(`Wrote assets/${image.fileName}`);
  }
} finally {
  await browser.close();
}
