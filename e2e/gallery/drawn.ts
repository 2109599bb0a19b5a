import { expect, type Page, type Request } from '@playwright/test';

/** Runs in the page. A pause in typing and React's reveal of a lazy part are both such timers. */
function countShortTimers() {
  const [set, clear] = [window.setTimeout.bind(window), window.clearTimeout.bind(window)];
  const shortTimers = new Set<number>();
  Object.assign(window, {
    shortTimers,
    setTimeout(run: (...given: unknown[]) => void, ms = 0, ...given: unknown[]) {
      const timer = set(() => {
        shortTimers.delete(timer);
        run(...given);
      }, ms);
      if (ms <= 500) shortTimers.add(timer);
      return timer;
    },
    clearTimeout(timer: number) {
      shortTimers.delete(timer);
      clear(timer);
    },
  });
}

/** Runs in the page, and names what kept it from resting over two frames. */
async function unfinished() {
  const before = document.body.innerHTML;
  await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
  const shows = (element: Element) => element.checkVisibility({ visibilityProperty: true });
  const inSight = (element: Element) => {
    const { top, bottom, left, right } = element.getBoundingClientRect();
    return shows(element) && bottom > 0 && top < innerHeight && right > 0 && left < innerWidth;
  };
  const waits = {
    changes: document.body.innerHTML !== before,
    timers: (Reflect.get(window, 'shortTimers') as Set<number>).size > 0,
    fonts: document.fonts.status === 'loading',
    photos: [...document.images].some((image) => !image.complete && inSight(image)),
    maps: [...document.querySelectorAll('[data-centre] [aria-busy=true]')].some(shows),
    // A button that opened a sheet is busy until the sheet is answered.
    buttons: !!(document.querySelector('dialog, [role=dialog]') ?? document).querySelector(
      '[role=button][aria-busy=true]',
    ),
    motion: document
      .getAnimations()
      .some(
        ({ playState, effect }) =>
          playState === 'running' && effect?.getTiming().iterations !== Infinity,
      ),
  };
  return Object.entries(waits).flatMap(([name, waiting]) => (waiting ? [name] : []));
}

/** Gives a wait that lasts until nothing is being fetched or drawn. Call it before the page loads. */
export async function watchDrawing(page: Page) {
  await page.addInitScript(countShortTimers);
  const fetching = new Set<Request>();
  page.on('request', (request) => /\/(api|_expo)\//.test(request.url()) && fetching.add(request));
  page.on('requestfinished', (request) => fetching.delete(request));
  page.on('requestfailed', (request) => fetching.delete(request));
  // No end is reported for the requests of a page that was left.
  page.on('request', (request) => request.isNavigationRequest() && fetching.clear());

  async function awaited() {
    const inPage = await page.evaluate(unfinished);
    return [...inPage, ...Array.from(fetching, (request) => request.url())];
  }
  return {
    drawn: () => expect.poll(awaited, { message: 'the screen rests', intervals: [20] }).toEqual([]),
    /** For a request that is left unanswered on purpose. */
    ignore: (request: Request) => void fetching.delete(request),
  };
}
