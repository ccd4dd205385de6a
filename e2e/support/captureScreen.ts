import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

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

/** Simulates the system's 200% text size, which a browser lacks. Icons keep their size. */
function enlargeText() {
  const elements = [...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')];
  const sizes = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
    if (/ionicons/i.test(fontFamily)) continue;
    // Android and iOS enlarge large type less than body text.
    const scale = Math.min(2, Math.max(1, 40 / parseFloat(fontSize)));
    element.dataset.originalStyle = element.style.cssText;
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}

function restoreText() {
  for (const element of document.querySelectorAll('[data-original-style]')) {
    element.style.cssText = element.dataset.originalStyle;
    delete element.dataset.originalStyle;
  }
}

async function checkAccessibility(page, label) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const descriptions = violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html.slice(0, 200)}`),
  );
  expect.soft(descriptions, `axe violations in ${label}`).toEqual([]);
  expect.soft(await page.evaluate(listSmallTargets), `targets under 48 in ${label}`).toEqual([]);
}

async function saveScreenshot(page, name, variant) {
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  await page.screenshot({ path: `screenshots/${name}.${variant}.png` });
}

/**
 * Saves the current state in both themes at both sizes and with 200% text, and checks its
 * accessibility in both themes.
 */
export async function captureScreen(page, name) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of [SMALL_PHONE_VIEWPORT, PHONE_VIEWPORT]) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, name, `${colorScheme}-${viewport.width}`);
    }
    await checkAccessibility(page, `${name} (${colorScheme})`);
  }
  await page.evaluate(enlargeText);
  await saveScreenshot(page, name, 'large-text');
  await page.evaluate(restoreText);
}
