import { expect } from '@playwright/test';

/** Runs in the page: the texts that cross the viewport's right edge, outside a horizontal scroller. */
function findOverflowingTexts(texts) {
  const isScrollable = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isScrollable(element.parentElement));
  return texts
    .filter((text) => text.getBoundingClientRect().right > innerWidth && !isScrollable(text))
    .map((text) => text.textContent);
}

/** Runs in the page: the amounts, percentages and English words that a line break splits. */
function findSplitTokens(texts) {
  // A file name that is wider than its line has to break somewhere, so extensions are excluded.
  const TOKEN = /¥[\d,.]+|[\d.]+%|(?<!\.)\b[a-z]{2,14}\b/gi;
  const splitTokens = [];
  for (const text of texts) {
    const nodes = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    while (nodes.nextNode()) {
      const node = nodes.currentNode;
      for (const { 0: token, index } of node.data.matchAll(TOKEN)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + token.length);
        const lineBoxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (new Set(lineBoxes.map(({ top }) => top)).size > 1) splitTokens.push(token);
      }
    }
  }
  return splitTokens;
}

/** No visible text overflows the screen, and no amount or word is split across lines. */
export async function expectTextToFit(page) {
  const texts = page.locator('[dir=auto]').filter({ visible: true });
  await expect.poll(() => texts.evaluateAll(findOverflowingTexts), 'overflowing texts').toEqual([]);
  await expect.poll(() => texts.evaluateAll(findSplitTokens), 'split tokens').toEqual([]);
}
