import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { listClippedText } from './clippedText';
import { runWithLargeText } from './largeText';

const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 };
const LAYOUT_DELAY_MS = 300;

function listSmallTargets() {
  const selector =
    'button, a, input, textarea, [role=button], [role=checkbox], [role=radio], [role=switch], [role=tab], [role=slider]';
  return [...document.querySelectorAll(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 48)
    .map((element) => element.getAttribute('aria-label') ?? element.textContent);
}

async function checkAccessibility(page, label) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations in ${label}`).toEqual([]);
  expect.soft(await page.evaluate(listSmallTargets), `targets under 48 in ${label}`).toEqual([]);
}

async function captureVariant(page, name, variant) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
  const clippedText = await page.evaluate(listClippedText);
  expect.soft(clippedText, `clipped text in ${name} (${variant})`).toEqual([]);
}

/**
 * Saves the current state in both themes at both sizes and with 200% text. Checks each variant for
 * clipped text, and each theme for accessibility violations.
 */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await captureVariant(page, name, `${colorScheme}-${viewport.width}`);
    }
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
  await runWithLargeText(page, () => captureVariant(page, name, 'large-text'));
}
