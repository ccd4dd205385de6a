const LARGE_FONT_SCALE = 2;
const RENDER_DELAY_MS = 300;

/** Sets the `fontScale` that the dev entry point reports to the app. */
function setFontScale(fontScale) {
  localStorage.setItem('fontScale', String(fontScale));
  visualViewport.dispatchEvent(new Event('resize'));
}

/** Scales text as a phone does. Returns the style overrides, which `cancel()` removes. */
function scaleText(fontScale) {
  // react-native-web omits the scaling props from the DOM, so they are read from the React tree.
  function findInheritedProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.[propName] !== undefined) return fiber.memoizedProps[propName];
    }
    return undefined;
  }

  function getScaledStyle(element) {
    const maxScale = findInheritedProp(element, 'maxFontSizeMultiplier') ?? Infinity;
    const scale = Math.min(fontScale, maxScale);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
    };
  }

  const elements = [
    ...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea'),
  ].filter((element) => findInheritedProp(element, 'allowFontScaling') !== false);
  // Nested text inherits its size, so every size is read before the first one is changed.
  const scaledStyles = elements.map(getScaledStyle);
  return elements.map((element, index) => element.animate(scaledStyles[index], { fill: 'both' }));
}

/** Runs `callback` while the page simulates the system's 200% text size. */
export async function runWithLargeText(page, callback) {
  await page.evaluate(setFontScale, LARGE_FONT_SCALE);
  await page.waitForTimeout(RENDER_DELAY_MS);
  const overridesHandle = await page.evaluateHandle(scaleText, LARGE_FONT_SCALE);
  await callback();
  await overridesHandle.evaluate((overrides) => overrides.forEach((override) => override.cancel()));
  await page.evaluate(setFontScale, 1);
}
