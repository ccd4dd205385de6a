import { expect, test } from '@playwright/test';

import { listClippedText } from '../support/clippedText';

const CLIPPED = ['"Sunpatch" is clipped or off screen in "Sunpatch"'];
const SPLIT = ['"Sunpatch" is split across lines in "Sunpatch"'];

for (const [containerStyle, expectedDefects] of [
  ['width: 20px; overflow: hidden', CLIPPED],
  ['height: 5px; overflow: hidden', CLIPPED],
  ['width: 20px; background: pink', CLIPPED],
  ['margin-left: 370px', CLIPPED],
  ['width: 20px; overflow-wrap: break-word', SPLIT],
  ['width: 20px; overflow: auto', []],
]) {
  test(`lists ${expectedDefects.length} defects for text in a container with ${containerStyle}`, async ({
    page,
  }) => {
    await page.setContent(`<div style="${containerStyle}"><div dir="auto">Sunpatch</div></div>`);

    expect(await page.evaluate(listClippedText)).toEqual(expectedDefects);
  });
}
