import { sql as raw } from 'kysely';
import { useWorld } from '#dev/testing/world.ts';
import { prepared } from './prepared.ts';

const world = useWorld();

const echo = prepared((sql, $) => sql.selectNoFrom(raw`cast(${$('n')} as integer)`.as('n')));
const broken = prepared((sql, $) => sql.selectFrom('nowhere').selectAll().where('n', '=', $('n')));

test('reads made together each get their own answer, and one that fails spoils no other', async () => {
  const numbers = Array.from({ length: 200 }, (_, n) => n);
  const fails = (n) => n % 7 === 0;
  const answers = await Promise.all(
    numbers.map((n) => (fails(n) ? broken : echo)(world.ctx.db.read, { n }).catch(() => 'failed')),
  );
  expect(answers).toEqual(numbers.map((n) => (fails(n) ? 'failed' : [{ n }])));
});
