import { offset } from '#core/geo.ts';
import { DAY, HOUR, MINUTE, toInstant } from '#core/time.ts';
import { hostMoment } from '../moments.ts';
import { deskOf } from '../reports.ts';
import { PARIS, type Member, type World } from '../world.ts';
import { hatchCanary } from './canary.ts';

export type Canary = Awaited<ReturnType<typeof hatchCanary>>;

interface Pair {
  world: World;
  canary: Canary;
  viewer: Member;
}

export const block = (member: Member, { id }: Member) =>
  member.call('PUT /people/:id/block', { params: { id } });

export const beFree = (member: Member) =>
  member.call('PUT /me/free', { body: { activity: 'coffee', minutes: 180 } });

/** Has a Connection report a member, and gives the report as a moderator sees it. */
export async function report(world: World, member: Member) {
  const moderator = deskOf(await world.member({ moderator: true }));
  await world.connect(moderator, member);
  return { moderator, ...(await moderator.report(moderator, 'people', member.id)) };
}

export async function suspend(world: World, member: Member) {
  const found = await report(world, member);
  await found.moderator.decide(found, 'suspend');
}

async function befriend({ world, canary, viewer }: Pair) {
  await world.connect(canary, viewer);
  await canary.call('POST /moments/:id/invitations', {
    params: { id: canary.things.privateMoment },
    body: { personIds: [viewer.id] },
  });
}

const attend = ({ canary, viewer }: Pair) =>
  viewer.call('POST /moments/:id/join', { params: { id: canary.things.publicMoment } });

interface Recipe {
  viewer?: 'confidant' | Parameters<World['member']>[0];
  crossings?: number;
  /** Can be made again, after a route has undone it. */
  tie?: (pair: Pair) => Promise<unknown>;
  /** The canary shows a dot and is free. */
  open?: true;
  cut?: (pair: Pair) => Promise<unknown>;
}

/** Whatever is cut off had every tie before. */
const INTIMATE: Recipe = {
  viewer: 'confidant',
  crossings: 5,
  open: true,
  tie: (pair) => befriend(pair).then(() => attend(pair)),
};

export const RECIPES = {
  signedOut: { cut: ({ viewer }) => Promise.resolve((viewer.token = '')) },
  notOnboarded: { viewer: { onboarded: false }, open: true },
  stranger: {},
  tier0: { open: true },
  tier1: { crossings: 1 },
  tier3: { crossings: 3 },
  tier5: { crossings: 5 },
  connected: { viewer: 'confidant', tie: befriend },
  guest: { tie: attend },
  fellowGuest: {
    tie: ({ world, canary, viewer }) =>
      hostMoment(world, canary.confidant, { startsAt: toInstant(world.clock.now() + 3 * DAY) }, [
        canary,
        viewer,
      ]),
  },
  moderator: { viewer: { moderator: true } },
  invisible: {
    crossings: 5,
    open: true,
    cut: ({ canary }) => canary.call('PUT /me/visibility', { body: { mode: 'invisible' } }),
  },
  blocking: { ...INTIMATE, cut: ({ canary, viewer }) => block(viewer, canary) },
  blocked: { ...INTIMATE, cut: ({ canary, viewer }) => block(canary, viewer) },
  suspended: { ...INTIMATE, cut: ({ world, canary }) => suspend(world, canary) },
  deleted: { ...INTIMATE, cut: ({ canary }) => canary.call('DELETE /me') },
  viewerSuspended: { ...INTIMATE, cut: ({ world, viewer }) => suspend(world, viewer) },
  viewerDeleted: { ...INTIMATE, cut: ({ viewer }) => viewer.call('DELETE /me') },
} satisfies Record<string, Recipe>;

export type Relationship = keyof typeof RECIPES;

/** Things that only the canary, or a moderator, may act on. */
async function privateThings(world: World, canary: Canary) {
  const { id, photos, moderator: other } = await report(world, canary);
  const invitation = await hostMoment(world, other, {
    audience: 'invite',
    startsAt: toInstant(world.clock.now() + 3 * DAY),
  });
  await other.call('POST /moments/:id/invitations', {
    ...invitation,
    body: { personIds: [canary.id] },
  });
  return {
    report: id,
    reportPhoto: photos[0]?.id,
    request: (await canary.call('GET /requests')).items[0]?.id,
    signIn: (await canary.call('GET /me/sign-ins')).items[0]?.id,
    block: (
      await canary.call('PUT /moments/:id/block', await hostMoment(world, await world.member()))
    ).id,
  };
}

/** For each relationship, a canary and a viewer who has it with them, in a town of their own. */
export async function relate(world: World, names: Relationship[]) {
  const pairs = await Promise.all(
    names.map(async (name, town) => {
      const recipe: Recipe = RECIPES[name];
      const canary = await hatchCanary(world, offset(PARIS, (town + 1) * -20_000, 0));
      const viewer =
        recipe.viewer === 'confidant' ? canary.confidant : await world.member(recipe.viewer);
      const things = { ...canary.things, ...(await privateThings(world, canary)) };
      return { name, recipe, world, canary, viewer, things };
    }),
  );
  for (let round = 1; round <= 5; round++) {
    for (const { recipe, canary, viewer } of pairs) {
      if (round <= (recipe.crossings ?? 0))
        await Promise.all([
          canary.ping(canary.position),
          viewer.ping(offset(canary.position, -35, 0)),
        ]);
    }
    await world.advance(3 * HOUR + 5 * MINUTE);
  }
  for (const pair of pairs) {
    const { name, recipe, canary, viewer } = pair;
    await recipe.tie?.(pair);
    await canary.ping(canary.position);
    if (recipe.open) await beFree(canary);
    if (name !== 'notOnboarded')
      await viewer.ping(offset(canary.centre, 400, 0)).then(() => beFree(viewer));
  }
  await world.advance();
  return pairs;
}

export type Thing = keyof Awaited<ReturnType<typeof relate>>[number]['things'];
