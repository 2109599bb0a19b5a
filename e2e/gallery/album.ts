import { globSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { LOOK_NAMES } from './looks.ts';
import { filesOf, FOLDER } from './pictures.ts';
import { STATES } from './states.ts';

const STYLE = `
  :root { color-scheme: light dark; font-family: system-ui; scroll-padding-top: 4rem }
  nav { position: sticky; top: 0; display: flex; flex-wrap: wrap; gap: 1rem; padding: 1rem 0; background: Canvas }
  section { display: flex; flex-wrap: wrap; gap: 1rem; align-items: start }
  figure { margin: 0 }
  img { min-width: 320px; min-height: 640px; border: 2px solid gray; zoom: 0.7 }`;

const FILTER = `for (const figure of document.querySelectorAll('figure'))
  figure.hidden = !figure.dataset.look.includes(value)`;

const picturesOf = (states: object) =>
  Object.keys(states).flatMap((state) =>
    LOOK_NAMES.flatMap((look) =>
      Object.values(filesOf(state, look)).map((path) => ({ file: basename(path), look })),
    ),
  );

const figure = ({ file, look }: { file: string; look: string }) =>
  `<figure data-look="${look}"><figcaption>${file.replace('.png', '')}</figcaption>
  <a href="${file}"><img src="${file}" alt="${file}" loading="lazy"></a></figure>`;

/** Deletes the pictures of states that are gone, and puts the rest on one page. Gives its path. */
export function writeAlbum() {
  mkdirSync(FOLDER, { recursive: true });
  const taken = new Set(globSync('*.png', { cwd: FOLDER }));
  const current = new Set(
    Object.values(STATES)
      .flatMap(picturesOf)
      .map(({ file }) => file),
  );
  for (const stale of taken.difference(current)) rmSync(join(FOLDER, stale));

  const lines = [
    '<!doctype html><html lang="en"><meta charset="utf-8"><title>Every screen of Proximity</title>',
    `<style>${STYLE}</style>`,
    `<nav><select aria-label="Look" autocomplete="off" onchange="${FILTER}">`,
    '<option value="">every look</option>',
    ...LOOK_NAMES.map((look) => `<option>${look}</option>`),
    '</select>',
    ...Object.keys(STATES).map((group) => `<a href="#${group}">${group}</a>`),
    '</nav>',
    ...Object.entries(STATES).flatMap(([group, states]) => [
      `<h2 id="${group}">${group}</h2><section>`,
      ...picturesOf(states)
        .filter(({ file }) => taken.has(file))
        .map(figure),
      '</section>',
    ]),
  ];
  const page = join(FOLDER, 'index.html');
  writeFileSync(page, lines.join('\n'));
  return page;
}
