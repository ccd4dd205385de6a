import type { Page } from '@playwright/test';

/** Scrolls until the heading `name` is near the top of the screen. */
export async function scrollToHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '28px';
    heading.scrollIntoView();
  });
}
