import { randomUUID } from 'node:crypto';
import type { RouteKey } from '#core/contract/types.ts';
import { offset, type Point } from '#core/geo.ts';
import type { MomentDraft } from '#core/moments/contract.ts';
import { dayNumber, HOUR, toInstant } from '#core/time.ts';
import { addPhoto, say } from './acts.ts';
import { hostMoment } from './moments.ts';
import type { RawInput } from './raw-call.ts';
import { inputFor } from './route-inputs.ts';
import { PARIS, type Member, type World } from './world.ts';

/** A member with a friend, a chat and a Moment, and a moderator. `me` may bring a history. */
export async function setStage(world: World, me: Member, at: Point = PARIS) {
  const [friend, moderator] = [await world.member(), await world.member({ moderator: true })];
  const { threadId } = await world.connect(me, friend);
  const message = await say(friend, threadId, 'Hello');
  const moment = await hostMoment(world, me, at, [friend]);
  return {
    world,
    at,
    me,
    friend,
    moderator,
    threadId,
    messageId: message.id,
    momentId: moment.params.id,
  };
}

export type Stage = Awaited<ReturnType<typeof setStage>>;

/** What a route needs beyond the stage: another caller, a fresh thing for its `:id`, or a body. */
type SetUp = (stage: Stage) => Promise<{ caller?: Member; id?: string; body?: object }>;

const newcomer: SetUp = async ({ world }) => ({ caller: await world.member() });

const myMoment = async ({ world, me, friend, at }: Stage, changes?: Partial<MomentDraft>) =>
  (await hostMoment(world, me, { ...at, ...changes }, [friend])).params;

async function strangersMoment({ world, at }: Stage, guests: Member[] = []) {
  return (await hostMoment(world, await world.member(), { ...at, spots: 2 }, guests)).params;
}

/** Written straight to the table, as a real crossing would need the clock moved. */
async function crossed({ world, me }: Stage) {
  const { id, key } = await world.member();
  const lastDay = dayNumber(world.clock.now());
  const pair = { memberA: me.key, memberB: key, count: 1, lastDay, placeA: 0, placeB: 0 };
  await world.ctx.db.writeCrossings((sql) => sql.insertInto('crossings').values(pair).execute());
  return { id };
}

async function blocked(stage: Stage) {
  const person = await crossed(stage);
  return { person, block: await stage.me.call('PUT /people/:id/block', { params: person }) };
}

const joinRequest: SetUp = async (stage) => {
  const params = await myMoment(stage, { acceptance: 'manual' });
  return { id: (await stage.me.call('GET /moments/:id', { params })).pending?.[0]?.id };
};

const freePair: SetUp = async ({ world, me, at }) => {
  const other = await world.member();
  for (const member of [me, other]) {
    await member.ping(member === me ? at : offset(at, 400, 0));
    await member.call('PUT /me/free', { body: { activity: 'coffee', minutes: 30 } });
  }
  return { id: other.id };
};

async function openReport({ world, me, friend, moderator }: Stage) {
  await me.call('POST /people/:id/report', { params: { id: friend.id }, body: { reason: 'fake' } });
  const latest = world.ctx.db.read
    .selectFrom('reports')
    .select('id')
    .orderBy('key', 'desc')
    .limit(1);
  return moderator.call('GET /moderation/reports/:id', {
    params: await latest.executeTakeFirstOrThrow(),
  });
}

const SET_UP: Partial<Record<RouteKey, SetUp>> = {
  async 'POST /auth/session'({ world }) {
    const email = `${randomUUID()}@example.org`;
    const { challenge } = await world.call('POST /auth/code', { body: { email } });
    return { body: { challenge, code: world.outbox.codeSentTo(email) } };
  },
  'DELETE /auth/session': newcomer,
  'DELETE /me': newcomer,
  'DELETE /me/push-token': newcomer,
  'POST /pings': newcomer,
  async 'DELETE /me/sign-ins/:id'({ world }) {
    const caller = await world.member();
    return { caller, id: (await caller.call('GET /me/sign-ins')).items[0]?.id };
  },
  'PUT /me/profile': async ({ me }) => ({
    body: { firstName: (await me.call('GET /me')).firstName },
  }),
  'POST /me/photos': newcomer,
  'PUT /me/photos/order': async ({ me }) => ({
    body: { ids: (await me.call('GET /me')).photos.map(({ id }) => id) },
  }),
  'DELETE /me/photos/:id': ({ me }) => addPhoto(me),
  'GET /photos/:id': async ({ friend }) => ({ id: (await friend.call('GET /me')).photos[0]?.id }),

  'POST /people/:id/unlock': crossed,
  async 'DELETE /people/:id/unlock'(stage) {
    const params = await crossed(stage);
    await stage.me.call('POST /people/:id/unlock', { params });
    return params;
  },
  async 'DELETE /people/:id/connection'({ world, me }) {
    const other = await world.member();
    await world.connect(me, other);
    return { id: other.id };
  },
  'PUT /people/:id/block': crossed,
  'PUT /moments/:id/block': strangersMoment,
  async 'PUT /messages/:id/block'({ world, me }) {
    const other = await world.member();
    return { id: (await say(other, (await world.connect(me, other)).threadId, 'Hello')).id };
  },
  'PUT /acquaintances/:id/block': async ({ world, me }) => ({
    id: (await world.connect(me, await world.member())).threadId,
  }),
  'DELETE /people/:id/block': async (stage) => (await blocked(stage)).person,
  'DELETE /blocks/:id': async (stage) => (await blocked(stage)).block,
  'POST /requests/:id/accept': joinRequest,
  'POST /requests/:id/decline': joinRequest,

  'POST /moments/:id/cancel': myMoment,
  'POST /moments/:id/join': strangersMoment,
  'POST /moments/:id/waitlist': (stage) => strangersMoment(stage, [stage.friend]),
  'POST /moments/:id/leave': (stage) => strangersMoment(stage, [stage.me]),
  'POST /moments/:id/coming': (stage) => strangersMoment(stage, [stage.me]),
  'POST /moments/:id/here': (stage) =>
    myMoment(stage, { startsAt: toInstant(stage.world.clock.now()) }),
  'POST /moments/:id/invitations': async ({ world, me, at }) =>
    (await hostMoment(world, me, at)).params,
  'DELETE /moments/:id/guests/:personId': myMoment,
  'PUT /moments/:id/handover': myMoment,
  async 'POST /moments/:id/handover/accept'({ world, me, friend, at }) {
    const moment = await hostMoment(world, friend, at, [me]);
    await friend.call('PUT /moments/:id/handover', { ...moment, body: { personId: me.id } });
    return moment.params;
  },
  async 'PUT /moments/:id/stay-in-touch'(stage) {
    const { id } = await myMoment(stage);
    const endsAt = stage.world.clock.now() - 2 * HOUR;
    const past = { startsAt: endsAt - HOUR, endsAt };
    await stage.world.ctx.db.write((sql) =>
      sql.updateTable('moments').set(past).where('id', '=', id).execute(),
    );
    return { id };
  },
  'GET /free': freePair,
  'GET /free/:id/places': freePair,
  'POST /free/:id/meet': freePair,

  'POST /moments/:id/report': strangersMoment,
  'POST /blocks/:id/report': async (stage) => (await blocked(stage)).block,
  'GET /moderation/reports/:id': openReport,
  'GET /moderation/photos/:id': async (stage) => ({ id: (await openReport(stage)).photos[0]?.id }),
  'POST /moderation/reports/:id/actions': openReport,
};

export const forgetRates = ({ ctx }: World) =>
  ctx.db.write((sql) => sql.deleteFrom('rateLimits').execute());

/** Prepares a call of the route that will succeed, as often as asked, and without moving the clock. */
export async function validCall(
  stage: Stage,
  route: RouteKey,
): Promise<{ caller: Member; input: RawInput }> {
  const { world, at, me, friend, moderator } = stage;
  await forgetRates(world);
  const area = route.split('/')[1] ?? '';
  const onStage: Record<string, string> = {
    people: friend.id,
    moments: stage.momentId,
    threads: stage.threadId,
    acquaintances: stage.threadId,
    messages: stage.messageId,
  };
  const { caller, id = onStage[area], body } = (await SET_UP[route]?.(stage)) ?? {};
  return {
    caller: caller ?? (area === 'moderation' ? moderator : me),
    input: { ...inputFor(route, { world, at, id, personId: friend.id }), ...(body && { body }) },
  };
}
