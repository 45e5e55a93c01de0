import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../e2e/support/findChromium';
import { darkColors, lightColors } from '../src/theme/colors';

const ASSETS_DIRECTORY = path.join(__dirname, '..', 'assets');
const AMBER = lightColors.primary;
const NAVY = lightColors.surfaceInverse;
const WHITE = lightColors.onSurfaceInverse;

// Android masks an adaptive icon down to a circle of 61% of its width.
const ADAPTIVE_LOGO_PCT = 46;

const ICONS = [
  { name: 'icon', size: 1024, logoPct: 68, color: NAVY, background: AMBER },
  { name: 'icon-dark', size: 1024, logoPct: 68, color: AMBER, background: darkColors.surface },
  { name: 'icon-tinted', size: 1024, logoPct: 68, color: WHITE, background: 'black' },
  { name: 'adaptive-icon', size: 1024, logoPct: ADAPTIVE_LOGO_PCT, color: NAVY },
  { name: 'monochrome-icon', size: 1024, logoPct: ADAPTIVE_LOGO_PCT, color: WHITE },
  { name: 'notification-icon', size: 96, logoPct: 100, color: WHITE },
  { name: 'favicon', size: 96, logoPct: 76, color: NAVY, background: AMBER, radiusPct: 24 },
  { name: 'splash-icon', size: 1024, logoPct: 100, color: NAVY },
  { name: 'splash-icon-dark', size: 1024, logoPct: 100, color: AMBER },
];

function buildHtml(logoSvg, { logoPct, color, background = 'transparent', radiusPct = 0 }) {
  return `
    <style>
      body { margin: 0; }
      main {
        display: grid; place-items: center; height: 100vh;
        color: ${color}; background: ${background}; border-radius: ${radiusPct}%;
      }
      svg { width: ${logoPct}%; }
    </style>
    <main>${logoSvg}</main>`;
}

async function generateIcons() {
  const logoSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'logo.svg'), 'utf8');
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-background-networking'],
  });
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      await page.setViewportSize({ width: icon.size, height: icon.size });
      await page.setContent(buildHtml(logoSvg, icon));
      await page.screenshot({
        path: path.join(ASSETS_DIRECTORY, `${icon.name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
}

generateIcons();
