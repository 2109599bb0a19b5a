import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { offset, type Point } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { DAY, toInstant } from '#core/time.ts';
import { say } from '../acts.ts';
import { momentDraft } from '../moments.ts';
import type { World } from '../world.ts';

/** Letters that the word filter has no quarrel with. */
const word = () => `Z${Array.from(randomBytes(14), (byte) => 'bdjmqrvwxz'[byte % 10]).join('')}`;

const photoTakenBy = async (Artist: string) =>
  new Uint8Array(
    await sharp({ create: { width: 32, height: 32, channels: 3, background: 'purple' } })
      .withExif({ IFD0: { Artist } })
      .jpeg()
      .toBuffer(),
  );

/** A latitude cut or rounded to ten metres, and as the bytes that hold it. */
const spellings = ({ lat }: Point) => [
  lat.toFixed(4),
  lat.toFixed(9).slice(0, -5),
  Buffer.from(Float64Array.of(lat).buffer).toString('latin1'),
  Buffer.from(Float64Array.of(lat).buffer).reverse().toString('latin1'),
];

/**
 * A member whose every private field and exact position is a marker, with a confidant, a chat and
 * two Moments. No other kind of test member has interests or languages, or was born in 1949.
 */
export async function hatchCanary(world: World, area: Point) {
  const centre = snap(area);
  const [position, pin] = [offset(centre, 47.3, 21.9), offset(centre, -61.7, -33.1)];
  const words = {
    firstName: word(),
    bio: word(),
    address: word().toLowerCase(),
    city: word(),
    exif: word(),
    publicTitle: word(),
    privateTitle: word(),
    /** Of the public Moment, which is at a dropped pin. */
    description: word(),
    directMessage: word(),
    groupMessage: word(),
  };
  const member = await world.member({
    email: `${words.address}@example.org`,
    firstName: words.firstName,
    bio: words.bio,
    birthDate: '1949-11-17',
    interests: ['gardening'],
    languages: ['vi'],
    newInTown: true,
    homeCity: { name: words.city, ...centre },
    photo: await photoTakenBy(words.exif),
  });
  const code = world.outbox.codeSentTo(member.email) ?? '';
  await member.call('POST /me/photos', {
    file: { bytes: await photoTakenBy(words.exif), type: 'image/jpeg' },
  });
  const photos = world.ctx.db.read
    .selectFrom('photos')
    .selectAll()
    .where('memberKey', '=', member.key);
  const first = await photos.orderBy('position').executeTakeFirstOrThrow();
  const second = await photos.orderBy('position', 'desc').executeTakeFirstOrThrow();

  const confidant = await world.member();
  const { threadId } = await world.connect(member, confidant);
  const startsAt = toInstant(world.clock.now() + 3 * DAY);
  const host = (title: string, audience: 'public' | 'invite', description?: string) =>
    member.call('POST /moments', {
      body: momentDraft(world, { ...pin, title, description, audience, startsAt }),
    });
  const publicMoment = await host(words.publicTitle, 'public', words.description);
  const privateMoment = await host(words.privateTitle, 'invite');
  const groupThread = publicMoment.threadId ?? '';

  const markers = {
    ...words,
    id: member.id,
    token: member.token,
    zoneKey: (await member.call('GET /me')).zoneKey,
    code: new RegExp(`(?<![\\w.-])${code}(?![\\w-])`),
    birthDate: '1949-11-17',
    age: /"age": ?77/,
    interests: /gardening|"vi"|"newInTown": ?true/,
    blurredPhoto: first.blurredId,
    firstPhoto: first.id,
    secondPhoto: second.id,
    position: spellings(position),
    pin: spellings(pin),
  };
  return {
    ...member,
    confidant,
    words,
    centre,
    position,
    pin,
    /** The ids of what the canary has. */
    things: {
      profile: member.id,
      blurredPhoto: first.blurredId,
      firstPhoto: first.id,
      secondPhoto: second.id,
      publicMoment: publicMoment.id,
      privateMoment: privateMoment.id,
      directThread: threadId,
      groupThread,
      directMessage: (await say(member, threadId, words.directMessage)).id,
      groupMessage: (await say(member, groupThread, words.groupMessage)).id,
    },
    /** The names of the markers in a text. Give bytes as Latin-1. */
    foundIn: (text: string) =>
      Object.entries(markers)
        .filter(([, forms]) =>
          [forms]
            .flat()
            .some((form) => (form instanceof RegExp ? form.test(text) : text.includes(form))),
        )
        .map(([name]) => name)
        .sort(),
  };
}

/** A public Moment shows its host's name to anyone, but only in this form, with no id beside it. */
export const withoutHostGlimpses = (text: string) =>
  text.replace(/"host":{"firstName":"\w+","photoUrl":"\/api\/moments\/[\w/-]+"}/g, '');

const BROWSER = ['publicTitle'];
const TIER_1 = [...BROWSER, 'id', 'blurredPhoto'];
const NAMED = [...TIER_1, 'firstName', 'firstPhoto'];
const TIER_3 = [...NAMED, 'interests'];
const TIER_5 = [...TIER_3, 'bio'];

/** The markers that each relationship earns. */
export const EARNED = {
  stranger: BROWSER,
  tier0: TIER_1,
  tier1: TIER_1,
  tier3: TIER_3,
  tier5: TIER_5,
  fellowGuest: NAMED,
  guest: [...NAMED, 'pin', 'description', 'groupMessage'],
  connected: [...TIER_5, 'age', 'secondPhoto', 'directMessage', 'privateTitle'],
};
