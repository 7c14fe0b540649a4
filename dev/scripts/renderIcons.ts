// Renders the PNG files in assets/ from assets/logo.svg: npm run generate:icons
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';

import { findChromium } from './prerequisites';

const SIZE_PX = 1024;
const HIDE_BACKGROUND = '#background { display: none }';

// Android masks an adaptive icon to the central 61%, and a splash icon to a circle.
const CSS_BY_FILE_NAME = {
  'icon.png': '',
  'adaptive-icon.png': `${HIDE_BACKGROUND} svg { scale: 0.62 }`,
  'splash-icon.png': `#background { rx: 260px } svg { scale: 0.76 }`,
};

async function renderIcons(): Promise<void> {
  const logo = readFileSync('assets/logo.svg', 'utf8');
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, css] of Object.entries(CSS_BY_FILE_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${logo}`);
    await page.screenshot({ path: `assets/${fileName}`, omitBackground: true });
  }
  await browser.close();
}

void renderIcons();
