import { fieldRefusal } from '#core/contract/errors.ts';
import type { Page } from '#core/contract/types.ts';
import { LIMITS } from '#core/limits.ts';
import type { Context } from '#server/context.ts';
import { seal, unseal } from '#server/seal.ts';

type Keyed = Pick<Context, 'keys'>;

/** Ask a query for this many rows: the extra one tells that a next page exists. */
export const PAGE_ROWS = LIMITS.pageSize + 1;

/** Encrypts where a page ended. Every number takes 8 bytes, so not even the length tells. */
export const sealCursor = ({ keys }: Keyed, position: readonly number[]) =>
  seal(keys.cursors, Float64Array.from(position));

function bytesOf({ keys }: Keyed, cursor: string): Buffer | null {
  try {
    return unseal(keys.cursors, cursor);
  } catch {
    return null;
  }
}

/** The numbers that were sealed, under these names. `undefined` for a first page. */
export function openCursor<Name extends string>(
  ctx: Keyed,
  cursor: string | undefined,
  ...names: Name[]
): Record<Name, number> | undefined {
  if (!cursor) return undefined;
  const bytes = bytesOf(ctx, cursor);
  if (bytes?.length !== names.length * 8) throw fieldRefusal('cursor', 'invalid');
  const entries = names.map((name, index) => [name, bytes.readDoubleLE(index * 8)]);
  return Object.fromEntries(entries) as Record<Name, number>;
}

/** Cuts `PAGE_ROWS` rows to a page, with the cursor of the next. */
export function toPage<Row>(ctx: Keyed, found: Row[], positionOf: (row: Row) => number[]) {
  const rows = found.slice(0, LIMITS.pageSize);
  const last = found.length > rows.length ? rows.at(-1) : undefined;
  return { rows, next: last === undefined ? null : sealCursor(ctx, positionOf(last)) };
}

/** Walks a list to its end. */
export async function everyItem<Item>(load: (cursor?: string) => Promise<Page<Item>>) {
  let page = await load();
  const items = [...page.items];
  while (page.next) {
    page = await load(page.next);
    items.push(...page.items);
  }
  return items;
}
