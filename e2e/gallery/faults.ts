import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import type { AxeResults } from 'axe-core';

const AXE = readFileSync(new URL(import.meta.resolve('axe-core/axe.min.js')), 'utf8');

/** Describing the elements that pass would take longer than checking them. */
const RUN = "axe.run({ resultTypes: ['violations'] }).then(({ violations }) => violations)";

/** Every rule of axe, its best practices included. */
export async function accessFaults(page: Page) {
  if (await page.evaluate('!window.axe')) await page.evaluate(`${AXE};0`);
  const violations = await page.evaluate<AxeResults['violations']>(RUN);
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
  );
}

/** Text that runs out of the window or of a box that cuts it. An ellipsis or a scroller is no fault. */
export const clippedText = (page: Page) =>
  page.evaluate(() => {
    function isClipped(text: Node) {
      const range = document.createRange();
      range.selectNodeContents(text);
      const { left, right, width } = range.getBoundingClientRect();
      for (let box = text.parentElement; box && width > 0; box = box.parentElement) {
        const { overflowX, textOverflow, color } = getComputedStyle(box);
        const spokenOnly = color === 'rgba(0, 0, 0, 0)' || box.id === 'announcements';
        const isMap = overflowX !== 'visible' && box.matches('.maplibregl-map');
        if (spokenOnly || isMap || textOverflow === 'ellipsis' || overflowX === 'auto')
          return false;
        const edges = box.getBoundingClientRect();
        // A space at the end of a wrapped line hangs outside its box.
        const slack = parseFloat(getComputedStyle(text.parentElement ?? box).fontSize) / 3;
        if (overflowX !== 'visible' && (left < edges.left - slack || right > edges.right + slack))
          return true;
      }
      return false;
    }

    const clipped = [];
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (texts.nextNode()) {
      if (isClipped(texts.currentNode)) clipped.push(`clipped: ${texts.currentNode.textContent}`);
    }
    return clipped;
  });
