import * as fc from 'fast-check';
import { visibleFields } from './tiers.ts';

const stranger = {
  connected: false,
  crossings: 0,
  onMap: false,
  sameMoment: false,
  approached: false,
};
const seen = (tie) => visibleFields({ ...stranger, ...tie });
const NAMED = ['firstName', 'interests', 'languages', 'newInTown'];

test('a stranger is not seen at all', () => {
  expect(seen({})).toBeNull();
});

test.each([
  [{ onMap: true }, 0, [], 'blurred'],
  [{ crossings: 1 }, 1, [], 'blurred'],
  [{ crossings: 2 }, 1, [], 'blurred'],
  [{ crossings: 3 }, 3, NAMED, 'first'],
  [{ crossings: 4 }, 3, NAMED, 'first'],
  [{ crossings: 5 }, 5, [...NAMED, 'bio'], 'first'],
  [{ sameMoment: true }, 0, ['firstName'], 'first'],
  [{ approached: true }, 3, NAMED, 'first'],
])('%j is tier %i', (tie, tier, about, photos) => {
  expect(seen(tie)).toEqual({ tier, about, photos, exactAge: false });
});

const anyTie = fc.record({
  connected: fc.boolean(),
  crossings: fc.nat(8),
  onMap: fc.boolean(),
  sameMoment: fc.boolean(),
  approached: fc.boolean(),
});

test('only a Connection sees every photo and the exact age', async () => {
  await fc.assert(
    fc.property(anyTie, (tie) => {
      expect([seen(tie)?.photos === 'all', seen(tie)?.exactAge === true]).toEqual([
        tie.connected,
        tie.connected,
      ]);
    }),
    { seed: 1 },
  );
});

test('one more crossing never hides a field', async () => {
  await fc.assert(
    fc.property(anyTie, (tie) => {
      const later = seen({ ...tie, crossings: tie.crossings + 1 });
      expect(later.about).toEqual(expect.arrayContaining(seen(tie)?.about ?? []));
    }),
    { seed: 2 },
  );
});
