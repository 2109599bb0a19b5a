import type { Pairs } from '#core/crossings/pairs.ts';
import type { Sql } from '#server/db/database.ts';
import { prepared, type Slots } from '#server/db/prepared.ts';

const selectTies = prepared((sql, $: Slots<{ keys: number[] }>) => {
  const blocks = (a: 'blockerKey' | 'blockedKey', b: typeof a) =>
    sql
      .selectFrom('blocks')
      .select(({ ref, lit }) => [ref(a).as('a'), ref(b).as('b'), lit<number>(1).as('blocked')])
      .where($.includes('keys', a))
      .whereRef(a, '<', b);
  return sql
    .selectFrom('connections')
    .select(({ lit }) => ['memberKey as a', 'otherKey as b', lit<number>(0).as('blocked')])
    .where($.includes('keys', 'memberKey'))
    .whereRef('memberKey', '<', 'otherKey')
    .unionAll(blocks('blockerKey', 'blockedKey'))
    .unionAll(blocks('blockedKey', 'blockerKey'));
});

const MEMBERS_PER_READ = 5000;

function* firstMembers(pairs: Pairs) {
  let keys: number[] = [];
  for (let index = 0; index < pairs.length; index++) {
    if (index > 0 && pairs.a[index] === pairs.a[index - 1]) continue;
    if (keys.push(pairs.a[index]!) < MEMBERS_PER_READ) continue;
    yield keys;
    keys = [];
  }
  yield keys;
}

/** Removes the pairs that a block parts, and gives those that are Connections. */
export async function applyTies(sql: Sql, pairs: Pairs) {
  const parted = new Uint8Array(pairs.length);
  const connected: [number, number][] = [];
  for (const keys of firstMembers(pairs)) {
    for (const { a, b, blocked } of await selectTies(sql, { keys })) {
      const index = pairs.indexOf(a, b);
      if (index < 0) continue;
      if (blocked) parted[index] = 1;
      else connected.push([a, b]);
    }
  }
  pairs.drop(parted);
  return connected;
}
