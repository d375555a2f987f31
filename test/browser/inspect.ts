import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type axe from 'axe-core';

const AXE = readFileSync('node_modules/axe-core/axe.min.js', 'utf8');
const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

export async function violations(page: Page) {
  if (await page.evaluate('typeof axe === "undefined"')) await page.evaluate(AXE);
  const options = JSON.stringify({ runOnly: WCAG_22_AA, resultTypes: ['violations'], selectors: false });
  const found = await page.evaluate<axe.Result[]>(`axe.run(${options}).then(({ violations }) => violations)`);
  return found.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`),
  );
}

/** The drawn texts that reach past the window's sides, or past the edge of a box that cuts them off, and split words. */
export function clippedTexts(page: Page) {
  return page.evaluate(() => {
    function isCut(box: DOMRect, element: Element | null): boolean {
      if (!element) return box.left < -1 || box.right > innerWidth + 1;
      const { overflowX, overflowY } = getComputedStyle(element);
      const frame = element.getBoundingClientRect();
      const onlySpoken = frame.width <= 1 && overflowX === 'hidden';
      if (onlySpoken) return false;
      if (overflowY === 'hidden' && (box.top < frame.top - 4 || box.bottom > frame.bottom + 4)) return true;
      // In a row that scrolls sideways, a text is whole if it can be brought wholly into sight.
      if (/auto|scroll/.test(overflowX))
        return box.width > frame.width || isCut(frame, element.parentElement);
      if (overflowX !== 'visible' && (box.left < frame.left - 1 || box.right > frame.right + 1)) return true;
      return isCut(box, /auto|scroll/.test(overflowY) ? null : element.parentElement);
    }

    const clipped = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      const { parentElement: parent, textContent } = texts.currentNode;
      // A map's labels run off its edges as it pans, and a widget's preview shortens a name as the widget does.
      if (
        !parent?.checkVisibility({ opacityProperty: true }) ||
        parent.closest('.maplibregl-marker, [data-testid$=-widget]')
      )
        continue;
      const range = document.createRange();
      range.selectNode(texts.currentNode);
      // The space at the end of a wrapped line has a sliver of its own, which may hang over.
      const lines = [...range.getClientRects()].filter(({ width, height }) => width > height / 3);
      if (lines.some((line) => isCut(line, parent))) clipped.push(textContent);
      if (lines.length < 2 || parent.getBoundingClientRect().width <= 1) continue;
      for (const { 0: word, index } of String(textContent).matchAll(/\p{L}+/gu)) {
        range.setStart(texts.currentNode, index);
        range.setEnd(texts.currentNode, index + word.length);
        const pieces = [...range.getClientRects()].filter(({ width }) => width > 1);
        // Only a typed name has longer words, and they have to break.
        if (pieces.length > 1 && word.length <= 16) clipped.push(word);
      }
    }
    return clipped;
  });
}
