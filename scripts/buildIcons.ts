import { join } from 'node:path';

import { chromium } from '@playwright/test';

import { renderMark, TILE, type MarkOptions } from '../content/drawings/brand/mark';
import { findChromium } from './findChromium';

const BRAND_DIR = join(__dirname, '../assets/brand');

const ICONS: { file: string; size: number; mark: MarkOptions }[] = [
  { file: 'icon.png', size: 1024, mark: { ...TILE, ground: 'square' } },
  // Android may mask everything outside a central circle 61% of the icon's width.
  { file: 'adaptive-icon.png', size: 1024, mark: { share: 0.52, ground: 'none' } },
  { file: 'splash.png', size: 512, mark: TILE },
  { file: 'favicon.png', size: 48, mark: { ...TILE, share: 0.86 } },
];

async function buildIcons() {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    for (const { file, size, mark } of ICONS) {
      const page = await browser.newPage({ viewport: { width: size, height: size } });
      await page.setContent(
        `<style>svg { position: fixed; inset: 0; width: 100%; height: 100% }</style>${renderMark(mark)}`,
      );
      await page.screenshot({
        path: join(BRAND_DIR, file),
        omitBackground: mark.ground !== 'square',
      });
    }
  } finally {
    await browser.close();
  }
}

void buildIcons();
