/**
 * Runs in the page. Lists each word that is split across lines, lies off screen, or extends beyond
 * a view that clips it or paints its background. Text that can be scrolled into view and text that
 * `numberOfLines` ends with an ellipsis are accepted.
 */
export function listClippedText() {
  // A longer word, such as an e-mail address, may wrap anywhere.
  const MAX_UNBROKEN_WORD_LENGTH = 14;
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX', toleranceEm: 0.1 },
    // The rectangle of a word includes the font's ascent and descent, which exceed its glyphs.
    { start: 'top', end: 'bottom', overflow: 'overflowY', toleranceEm: 0.3 },
  ];
  const viewportRect = new DOMRect(0, 0, innerWidth, innerHeight);

  function isClipped(wordRect, element, { start, end, overflow, toleranceEm }) {
    const tolerance = parseFloat(getComputedStyle(element).fontSize) * toleranceEm;
    const exceedsRect = (rect) =>
      wordRect[start] < rect[start] - tolerance || wordRect[end] > rect[end] + tolerance;
    for (let view = element; view !== document.body; view = view.parentElement) {
      const style = getComputedStyle(view);
      if (/auto|scroll/.test(style[overflow]) || style.textOverflow === 'ellipsis') return false;
      const isBoundary =
        style[overflow] !== 'visible' || style.backgroundColor !== 'rgba(0, 0, 0, 0)';
      if (isBoundary && exceedsRect(view.getBoundingClientRect())) return true;
    }
    return exceedsRect(viewportRect);
  }

  function findDefect(textNode) {
    for (const { 0: word, index } of textNode.data.matchAll(/[^\s\-–—/]+/g)) {
      const range = new Range();
      range.setStart(textNode, index);
      range.setEnd(textNode, index + word.length);
      const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
      if (lineCount > 1 && word.length <= MAX_UNBROKEN_WORD_LENGTH && /\w\w/.test(word)) {
        return `"${word}" is split across lines`;
      }
      const wordRect = range.getBoundingClientRect();
      if (AXES.some((axis) => isClipped(wordRect, textNode.parentElement, axis))) {
        return `"${word}" is clipped or off screen`;
      }
    }
    return undefined;
  }

  return [...document.querySelectorAll('[dir=auto]:not(textarea), [dir=auto] span')]
    .filter((element) => element.checkVisibility({ opacityProperty: true }))
    .filter((element) => !element.closest('[aria-hidden=true] main'))
    .flatMap((element) => [...element.childNodes].filter((node) => node instanceof Text))
    .flatMap((textNode) => {
      const defect = findDefect(textNode);
      return defect ? [`${defect} in "${textNode.data.slice(0, 60)}"`] : [];
    });
}
