import * as fc from 'fast-check';
import { mainAction } from '#core/moments/action.ts';
import { DAY, HOUR, MINUTE, toInstant } from '#core/time.ts';
import { MomentModel } from '#dev/testing/moment-model.ts';
import { cast, hostMoment } from '#dev/testing/moments.ts';
import { useWorld } from '#dev/testing/world.ts';

const world = useWorld();
let members, moment, model;

beforeAll(async () => {
  members = await cast(world, ...'ABCDEFG');
  for (const [at, a] of members.entries()) {
    for (const b of members.slice(0, at)) await world.connect(a, b);
  }
});

const post = (verb, body) => [`POST /moments/:id/${verb}`, { ...moment, body }];
const edit = (who, body) => ['PATCH /moments/:id', { ...moment, body }, model.edit(who, body)];

async function answer(who, guest, verb) {
  const { pending } = await members[model.host].call('GET /moments/:id', moment);
  const id =
    pending.find(({ person }) => person.id === members[guest].id)?.id ?? crypto.randomUUID();
  const call = [`POST /requests/:id/${verb}`, { params: { id } }];
  if (who !== guest || model.states.get(who) !== 'invited' || model.cancelled) {
    return [...call, model.answer(who, guest, verb === 'accept')];
  }
  return [...call, verb === 'accept' ? model.join(who) : model.leave(who)];
}

/** Each applies itself to the model, and gives the route, its input and whether it should succeed. */
const BY_GUESTS = {
  join: (who) => [...post('join'), model.join(who)],
  waitlist: (who) => [...post('waitlist'), model.join(who, true)],
  leave: (who) => [...post('leave'), model.leave(who)],
  acceptInvitation: (who) => answer(who, who, 'accept'),
  declineInvitation: (who) => answer(who, who, 'decline'),
  coming: (who) => [...post('coming'), model.coming(who)],
  here: (who) => [...post('here'), model.here(who)],
  takeOver: (who) => [...post('handover/accept'), model.takeOver(who)],
  wish: (who) => [
    'PUT /moments/:id/stay-in-touch',
    { ...moment, body: { personIds: [] } },
    model.wish(who),
  ],
};
const BY_HOST = {
  accept: (who, guest) => answer(who, model.line[guest % model.line.length] ?? guest, 'accept'),
  decline: (who, guest) => answer(who, model.line[guest % model.line.length] ?? guest, 'decline'),
  invite: (who, guest) => [
    ...post('invitations', { personIds: [members[guest].id] }),
    model.invite(who, guest),
  ],
  remove: (who, guest) => [
    'DELETE /moments/:id/guests/:personId',
    { params: { ...moment.params, personId: members[guest].id } },
    model.remove(who, guest),
  ],
  offer: (who, guest) => [
    'PUT /moments/:id/handover',
    { ...moment, body: { personId: members[guest].id } },
    model.offer(who, guest),
  ],
  dropOffer: (who) => ['DELETE /moments/:id/handover', moment, model.dropOffer(who)],
  spots: (who, choice) => edit(who, { spots: 2 + (choice % 3) }),
  acceptance: (who, choice) => edit(who, { acceptance: choice % 3 ? 'manual' : 'auto' }),
  audience: (who, choice) => edit(who, { audience: choice % 3 ? 'public' : 'invite' }),
  postpone: (who) => [
    'PATCH /moments/:id',
    { ...moment, body: { startsAt: toInstant(model.startsAt + HOUR) } },
    model.postpone(who),
  ],
  cancel: (who) => [...post('cancel'), model.cancel(who)],
};
const ACTIONS = { ...BY_GUESTS, ...BY_HOST };
const WEIGHTS = {
  waitlist: 30,
  join: 15,
  leave: 15,
  clock: 16,
  wish: 10,
  accept: 10,
  invite: 10,
  offer: 8,
  cancel: 1,
};

const member = fc.nat(6);
const step = fc.record({
  name: fc.constantFrom(
    ...[...Object.keys(ACTIONS), 'clock'].flatMap((name) => Array(WEIGHTS[name] ?? 5).fill(name)),
  ),
  anyone: member,
  other: member,
});

function entitledTo(name) {
  if (name in BY_HOST) return model.host;
  if (name === 'takeOver') return model.heir;
  const state = { acceptInvitation: 'invited', declineInvitation: 'invited', wish: 'accepted' }[
    name
  ];
  return model.states.keys().find((who) => model.states.get(who) === state);
}

async function take({ name, anyone, other }) {
  if (name === 'clock') {
    const ms = [5, 15, 30, 45, 60, 120, 165][other] * MINUTE;
    model.now += ms;
    return world.advance(ms);
  }
  // Mostly the member who may, sometimes one who may not.
  const who = anyone > 0 ? (entitledTo(name) ?? anyone) : other;
  const [route, input, allowed] = await ACTIONS[name](who, other);
  const failure = await members[who].call(route, input).then(
    () => null,
    (error) => error,
  );
  expect([name, failure && Math.floor(failure.status / 100)]).toEqual([name, allowed ? null : 4]);
  return allowed;
}

/** What the screen offers must be what the server then does. */
const PROMISES = {
  join: 'accepted',
  accept: 'accepted',
  request: 'requested',
  waitlist: 'waitlisted',
};

async function compare(who) {
  const seen = await members[who].call('GET /moments/:id', moment).catch((error) => error.code);
  if (!model.sees(who)) return expect(seen).toBe('not_found');
  const { state, spotsLeft } = model;
  expect(seen).toMatchObject({
    state,
    spotsLeft,
    hosting: who === model.host,
    myState: model.states.get(who) ?? null,
  });
  expect(spotsLeft).toBeGreaterThanOrEqual(0);
  return PROMISES[mainAction(seen)];
}

async function compareChat() {
  const inChat = await world.ctx.db.read
    .selectFrom('threadMembers')
    .innerJoin('threads', 'threads.key', 'threadKey')
    .innerJoin('moments', 'moments.key', 'momentKey')
    .select('memberKey')
    .where('moments.id', '=', moment.params.id)
    .execute();
  const accepted = members.filter((_, who) => model.states.get(who) === 'accepted');
  expect(new Set(inChat.map(({ memberKey }) => memberKey))).toEqual(
    new Set(accepted.map(({ key }) => key)),
  );
}

test('random sequences of every action and clock step follow the rules', async () => {
  const succeeded = new Set();
  const sequence = fc.array(step, { minLength: 80, maxLength: 80 });
  for (const steps of await fc.sample(sequence, {
    seed: 2027,
    numRuns: 10,
    unbiased: true,
  })) {
    await world.advance(DAY);
    model = new MomentModel(world.clock.now());
    model.acceptance = steps[0].other % 2 ? 'auto' : 'manual';
    moment = await hostMoment(world, members[0], { spots: 3, acceptance: model.acceptance });
    for (const one of steps) {
      const promised = one.name === 'waitlist' && one.anyone > 0 && (await compare(one.anyone));
      if (await take(one)) succeeded.add(one.name);
      model.settle();
      if (promised) expect(model.states.get(one.anyone)).toBe(promised);
      await Promise.all([compare(one.other), compareChat()]);
    }
  }
  expect(succeeded).toEqual(new Set(Object.keys(ACTIONS)));
});
