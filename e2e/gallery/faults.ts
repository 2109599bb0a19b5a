import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Every rule of axe, its best practices included. */
export async function accessFaults(page: Page) {
  // Legacy mode saves a second page per check, and differs only for frames, of which there are none.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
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
        const spokenOnly = color === 'rgba(0, 0, 0, 0)';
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

/** Waits until nothing is being fetched or drawn. */
export function settler(page: Page, ignored: (url: string) => boolean) {
  const pending = new Set<unknown>();
  page.on('request', (request) => ignored(request.url()) || pending.add(request));
  page.on('requestfinished', (request) => pending.delete(request));
  page.on('requestfailed', (request) => pending.delete(request));

  const unchanged = () =>
    page.evaluate(async () => {
      const before = document.body.innerHTML;
      await document.fonts.ready;
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 120));
      return document.body.innerHTML === before;
    });
  return async () => {
    while (!(await unchanged()) || pending.size > 0);
  };
}
