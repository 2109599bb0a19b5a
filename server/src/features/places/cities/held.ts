import type { Context } from '#server/context.ts';
import { openCityIndex, type CityIndex } from './city-index.ts';

const held = new WeakMap<Context, Promise<CityIndex>>();

/** A server's city index, opened at its first city search. */
export function citiesOf(ctx: Context) {
  const index = held.get(ctx) ?? openCityIndex(ctx.settings.DATA_DIR);
  held.set(ctx, index);
  index.catch(() => held.delete(ctx));
  return index;
}

export async function closeCities(ctx: Context) {
  (await held.get(ctx)?.catch(() => undefined))?.[Symbol.dispose]();
}
