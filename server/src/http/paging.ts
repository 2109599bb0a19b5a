import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';
import { fieldRefusal } from '#core/contract/errors.ts';
import type { Page } from '#core/contract/types.ts';
import { LIMITS } from '#core/limits.ts';
import type { Context } from '#server/context.ts';

type Keyed = Pick<Context, 'keys'>;

const CIPHER = 'aes-256-gcm';
const NONCE_BYTES = 12;
const TAG_BYTES = 16;

/** Ask a query for this many rows: the extra one tells that a next page exists. */
export const PAGE_ROWS = LIMITS.pageSize + 1;

/** Encrypts where a page ended. Every number takes 8 bytes, so not even the length tells. */
export function sealCursor({ keys }: Keyed, position: readonly number[]): string {
  const nonce = randomBytes(NONCE_BYTES);
  const cipher = createCipheriv(CIPHER, keys.cursors, nonce);
  const sealed = [nonce, cipher.update(Float64Array.from(position)), cipher.final()];
  return Buffer.concat([...sealed, cipher.getAuthTag()]).toString('base64url');
}

function unseal({ keys }: Keyed, cursor: string): Buffer | null {
  const bytes = Buffer.from(cursor, 'base64url');
  try {
    const nonce = bytes.subarray(0, NONCE_BYTES);
    const cipher = createDecipheriv(CIPHER, keys.cursors, nonce, { authTagLength: TAG_BYTES });
    cipher.setAuthTag(bytes.subarray(-TAG_BYTES));
    return Buffer.concat([cipher.update(bytes.subarray(NONCE_BYTES, -TAG_BYTES)), cipher.final()]);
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
  const bytes = unseal(ctx, cursor);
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
