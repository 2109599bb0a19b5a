import { refusal } from '#core/contract/errors.ts';
import type { Person } from '#core/people/contract.ts';
import { visibleFields, type Relationship } from '#core/people/tiers.ts';
import { readAbout } from '#core/profile/about.ts';
import { ageAt, ageBand } from '#core/profile/age.ts';
import { photoUrl } from '#core/profile/photo-url.ts';
import { initialOf } from '#core/text.ts';
import type { Context } from '#server/context.ts';
import type { Sql } from '#server/db/database.ts';
import { distinct, type Keys } from './keys.ts';
import { loadRelationships, type Related } from './relationships.ts';

type Reading = Pick<Context, 'db' | 'clock'>;

function toPerson({ member, photos, relationship }: Related, now: number): Person | null {
  const visible = visibleFields(relationship);
  if (!visible) return null;
  const about = readAbout(member.about);
  const age = ageAt(member.birthDate, now);
  const blurred = visible.photos === 'blurred';
  const person: Person = {
    id: member.id,
    tier: visible.tier,
    crossings: relationship.crossings,
    connected: relationship.connected,
    initial: initialOf(about.firstName),
    ageBand: ageBand(age),
    photos: (visible.photos === 'all' ? photos : photos.slice(0, 1)).map((photo) => ({
      url: photoUrl(blurred ? photo.blurredId : photo.id),
      blurred,
    })),
  };
  for (const field of visible.about)
    (person as Record<typeof field, unknown>)[field] = about[field];
  if (visible.exactAge) person.age = age;
  return person;
}

const loadRelated = (ctx: Reading, viewerKey: number, keys: Keys) =>
  loadRelationships(ctx.db.read, viewerKey, distinct(keys), ctx.clock.now());

/** The only way from other members' rows to an answer or a notification. Hidden ones are absent. */
export async function loadPeople(ctx: Reading, viewerKey: number, keys: Keys) {
  const people = new Map<number, Person>();
  const now = ctx.clock.now();
  for (const related of await loadRelated(ctx, viewerKey, keys)) {
    const person = toPerson(related, now);
    if (person) people.set(related.member.key, person);
  }
  return people;
}

export async function memberKeyOf(sql: Sql, id: string) {
  const member = await sql
    .selectFrom('members')
    .select('key')
    .where('id', '=', id)
    .executeTakeFirst();
  return member?.key;
}

/** Hidden and missing look the same. */
export async function requirePerson(ctx: Reading, viewer: { key: number }, id: string) {
  const [found] = await loadPeople(ctx, viewer.key, [await memberKeyOf(ctx.db.read, id)]);
  if (!found) throw refusal('not_found');
  return { key: found[0], person: found[1] };
}

const STRANGER: Relationship = {
  connected: false,
  crossings: 0,
  onMap: false,
  sameMoment: false,
  approached: false,
};
const PREVIEWS = [{ crossings: 1 }, { crossings: 3 }, { crossings: 5 }, { connected: true }];

/** The viewer's own profile as others get it: at each tier, then as a Connection. */
export async function previewSelf(ctx: Reading, viewerKey: number) {
  const [self] = await loadRelated(ctx, viewerKey, [viewerKey]);
  if (!self) throw refusal('not_found');
  return PREVIEWS.flatMap(
    (tie) => toPerson({ ...self, relationship: { ...STRANGER, ...tie } }, ctx.clock.now()) ?? [],
  );
}
