import type { KeyValueStore } from '#core/clients.ts';
import type { Point } from '#core/geo.ts';
import { askDemo } from './dev-api.ts';
import { endGuide } from './guide.ts';
import { position, readPoint } from './position.ts';

type Role = 'member' | 'moderator';

/** The tab opens inside the click, where no pop-up blocker minds, and then asks for its member. */
export function openTabAs(role: Role, beside: Point) {
  const path = role === 'moderator' ? '/moderation' : '/';
  open(`${path}#demo=${role}&beside=${beside.lat},${beside.lng}`, '_blank', 'noopener');
}

async function signInAsAsked() {
  const asked = new URLSearchParams(location.hash.slice(1));
  const beside = readPoint(asked.get('beside'));
  if (!beside) return;
  history.replaceState(null, '', location.pathname);
  await endGuide();
  const made = await askDemo<{ storage: Record<string, string>; position: Point }>('members', {
    beside,
    moderator: asked.get('demo') === 'moderator',
  });
  for (const [key, value] of Object.entries(made.storage)) sessionStorage.setItem(key, value);
  await position.set(made.position);
}

export const memberReady = signInAsAsked();
const settled = Promise.allSettled([memberReady]);

export const tabStorage: KeyValueStore = {
  getItem: (key) => settled.then(() => sessionStorage.getItem(key)),
  setItem: (key, value) => settled.then(() => sessionStorage.setItem(key, value)),
  removeItem: (key) => settled.then(() => sessionStorage.removeItem(key)),
};
