import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { refusal } from '#core/contract/errors.ts';
import { id, lat, lng } from '#core/contract/fields.ts';
import { offset, type Point } from '#core/geo.ts';
import { inTurn } from '#core/in-turn.ts';
import { LANGUAGES } from '#core/languages.ts';
import { PARIS } from '#core/places/paris.ts';
import { DAY, MINUTE, toInstant } from '#core/time.ts';
import type { MovableClock } from '#dev/clock.ts';
import type { Town } from '#dev/town/index.ts';
import { newcomer } from '#dev/town/newcomer.ts';
import { addModerator } from '#server/features/moderation/moderators.ts';
import { describeBasemap } from '#server/features/places/tiles.ts';
import type { Server } from '#server/server.ts';
import { assertDemoKey } from './key.ts';
import { signUpNewcomer } from './new-member.ts';
import type { DemoOutbox } from './outbox.ts';

const NEIGHBOUR_M = 30;
const LONGEST_SKIP_MINUTES = (3660 * DAY) / MINUTE;

const point = z.object({ lat, lng });

interface Demo {
  key: string;
  centre?: Point;
  clock: MovableClock;
  outbox: DemoOutbox;
  /** Routes are added before the server listens, and the town needs it listening. */
  running: Promise<{ server: Server; town?: Town }>;
}

/** What only the demo serves, under `/api/dev`. */
export function addDemoRoutes(api: FastifyInstance, { key, centre, clock, outbox, running }: Demo) {
  const skipInTurn = inTurn();
  const time = () => ({ now: toInstant(clock.now()) });
  let newcomers = 0;
  // Further along the list, so that the visitor does not look like their first new members.
  let faces = 4;

  function post<Body extends z.ZodType>(
    path: string,
    body: Body,
    handle: (body: z.output<Body>, parts: Awaited<Demo['running']>) => Promise<object | void>,
  ) {
    api.post(path, { schema: { body } }, async (request, reply) => {
      return (
        (await handle(request.body as z.output<Body>, await running)) ?? reply.code(204).send()
      );
    });
  }

  api.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    assertDemoKey(key, request);
  });

  api.get('/clock', time);
  api.get('/outbox', outbox.sent);

  api.get('/start', async () => {
    const { server, town } = await running;
    // Streets that an earlier start imported are the only ones that the map has.
    const basemap = await describeBasemap(server.ctx);
    const imported = centre ?? (basemap.kind === 'own' ? basemap.town : undefined);
    return { imported, fallback: PARIS, hasResidents: !!town };
  });

  post(
    '/clock',
    z.object({ advanceMinutes: z.number().min(0).max(LONGEST_SKIP_MINUTES) }),
    ({ advanceMinutes }, { server, town }) =>
      skipInTurn(async () => {
        // A skip of a day would otherwise purge the latest pings before any job had seen them.
        if (advanceMinutes * MINUTE >= DAY / 2) await server.jobs.runAll();
        const advance = () => clock.advance(Math.round(advanceMinutes * MINUTE));
        await (town ? town.skip(advance) : advance());
        await server.jobs.runDue();
        return time();
      }),
  );

  post('/jobs', z.object({}), (_body, { server }) => server.jobs.runAll());

  post('/code', z.object({ to: z.string() }), async ({ to }) => ({
    code: outbox.codeSentTo(to) ?? null,
  }));

  post('/visitor', point.extend({ language: z.enum(LANGUAGES) }), async (visitor, { town }) =>
    town?.settle(visitor, visitor.language),
  );

  post('/guests', z.object({ momentId: id }), async ({ momentId }, { town }) => {
    if (!town) throw refusal('invalid', { message: 'This demo was started with no residents.' });
    await town.sendResident(momentId);
  });

  post(
    '/members',
    z.object({ beside: point, moderator: z.boolean() }),
    async ({ beside, moderator }, { server }) => {
      const { email, storage } = await signUpNewcomer(server.url, outbox, newcomers++);
      if (moderator) await addModerator(server.ctx.db, email);
      return { storage, position: offset(beside, 0, NEIGHBOUR_M) };
    },
  );

  api.get('/face', async (_request, reply) => {
    return reply.type('image/png').send((await newcomer(faces++)).photo);
  });
}
