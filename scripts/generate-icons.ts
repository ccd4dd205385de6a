// Renders the app icons and the splash image into assets/images.
import path from 'node:path';

import { chromium } from '@playwright/test';

import { getLaunchOptions } from '../e2e/support/chromium';
import { artColors } from '../src/theme/artColors';
import { lightColors } from '../src/theme/colors';

const OUTPUT_DIRECTORY = path.join(__dirname, '..', 'assets', 'images');

// All shapes use a 100 × 100 view box.
const LEFT_LEAF_PATH = 'M50 43C37 46 27 38 27 26c13-3 23 5 23 17z';
const RIGHT_LEAF_PATH = 'M48 55V40c0-15 10-24 25-22 2 13-7 24-21 23v14z';
const POT_PATH = 'M33 58h34l-3 19q-1 6-7 6H43q-6 0-7-6z';
const POT_RIM_PATH = 'M34 52h32a4.5 4.5 0 0 1 0 9H34a4.5 4.5 0 0 1 0-9z';
const FACE_PATH = 'M39.5 68q3 3.4 6 0M54.5 68q3 3.4 6 0M47.5 74.5q2.5 2.6 5 0';

const COLOR_MARK = `
  <circle cx="50" cy="46" r="38" fill="${artColors.sunLight}"/>
  <path d="M22 74h70L78 89H8z" fill="${artColors.sun}" stroke="${artColors.sun}" stroke-width="2"/>
  <path d="${LEFT_LEAF_PATH}" fill="${artColors.leaf}"/>
  <path d="${RIGHT_LEAF_PATH}" fill="${artColors.stem}"/>
  <path d="${POT_PATH}" fill="${artColors.clay}"/>
  <path d="${POT_RIM_PATH}" fill="${artColors.clayShade}"/>
  <path d="${FACE_PATH}" fill="none" stroke="${artColors.ink}" stroke-width="1.8"/>`;

// Android tints monochrome icons by their alpha channel, so the mask cuts out the face.
const MONOCHROME_MARK = `
  <mask id="face">
    <rect width="100" height="100" fill="white"/>
    <path d="${FACE_PATH}" fill="none" stroke="black" stroke-width="2.4"/>
  </mask>
  <g fill="white" mask="url(#face)">
    <path d="${LEFT_LEAF_PATH}"/><path d="${RIGHT_LEAF_PATH}"/>
    <path d="${POT_PATH}"/><path d="${POT_RIM_PATH}"/>
  </g>`;

function scaleMark(mark: string, scale: number): string {
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${mark}</g>`;
}

function drawTile(cornerRadius: number): string {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${lightColors.primary}"/>${scaleMark(COLOR_MARK, 0.92)}`;
}

// The scales of the adaptive layers keep the mark inside the safe circle, 61% of the image size.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, content: drawTile(0) },
  { fileName: 'adaptive-icon.png', size: 1024, content: scaleMark(COLOR_MARK, 0.53) },
  { fileName: 'monochrome-icon.png', size: 1024, content: scaleMark(MONOCHROME_MARK, 0.7) },
  { fileName: 'notification-icon.png', size: 96, content: scaleMark(MONOCHROME_MARK, 1.35) },
  { fileName: 'splash-icon.png', size: 1024, content: drawTile(24) },
];

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const { fileName, size, content } of IMAGES) {
      await page.setContent(
        `<svg width="${size}" height="${size}" viewBox="0 0 100 100" stroke-linejoin="round" stroke-linecap="round">${content}</svg>`,
      );
      await page
        .locator('svg')
        .screenshot({ path: path.join(OUTPUT_DIRECTORY, fileName), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void generateIcons();
