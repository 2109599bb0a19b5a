import type { Language } from '#core/languages.ts';
import type { Moment } from '#core/moments/contract.ts';
import { sharePath } from '#core/moments/nearby.ts';
import { fromWallTime, toWallTime } from '#core/moments/wall-time.ts';
import { DAY, MINUTE, toInstant } from '#core/time.ts';
import { nth } from './choices.ts';
import { LINES } from './lines.ts';
import type { Site } from './memory.ts';
import { PROGRAMME, type Fixture } from './programme.ts';
import type { Resident } from './resident.ts';
import { say } from './say.ts';
import { venuesOf } from './venues.ts';

interface Scene {
  residents: Resident[];
  site: Site;
  now: number;
  language: Language;
  url: string;
}

const ROUND_MS = 5 * MINUTE;

function nextStart({ starts }: Fixture, { now, site: { timeZone } }: Scene) {
  if (typeof starts === 'number') return Math.ceil((now + starts * MINUTE) / ROUND_MS) * ROUND_MS;
  const on = (at: number) =>
    fromWallTime({ day: toWallTime(at, timeZone).day, time: starts }, timeZone);
  return on(now) > now + ROUND_MS ? on(now) : on(now + DAY);
}

const wording = ({ title, description }: Fixture, language: Language) => ({
  title: title[language],
  description: description[language],
});

async function announce(fixture: Fixture, scene: Scene, lastId?: string) {
  const { activity, spots, acceptance = 'auto', language, venue } = fixture;
  const host = nth(scene.residents, fixture.host);
  const { name, lat, lng } = nth(venuesOf(scene.site.venues, venue[0]), venue[1]);
  const body = {
    ...wording(fixture, scene.language),
    startsAt: toInstant(nextStart(fixture, scene)),
  };
  const again =
    lastId &&
    (await host.act(({ call }) =>
      call('POST /moments/:id/again', { params: { id: lastId }, body }),
    ));
  if (again) return again;
  return host.act(({ call }) =>
    call('POST /moments', {
      body: {
        ...body,
        activity,
        spots,
        acceptance,
        language,
        audience: 'public',
        placeName: name,
        lat,
        lng,
      },
    }),
  );
}

async function gather(
  fixture: Fixture,
  { id, threadId }: Moment,
  { residents, language, url }: Scene,
) {
  const params = { id };
  const guestIds = [];
  for (const guest of fixture.guests) {
    guestIds.push(
      await nth(residents, guest).act(async (self) => {
        await self.call('POST /moments/:id/waitlist', { params });
        await self.call('GET /moments/:id/calendar.ics', { params });
        return self.id;
      }),
    );
  }
  const [personId] = guestIds;
  await nth(residents, fixture.host).act(async (self) => {
    if (threadId)
      await say(self, threadId, 'share', {
        body: `${LINES.share[language]} ${url}${sharePath(id)}`,
      });
    if (!personId || !fixture.twist) return;
    await (fixture.twist === 'handover'
      ? self.call('PUT /moments/:id/handover', { params, body: { personId } })
      : self.call('DELETE /moments/:id/guests/:personId', { params: { id, personId } }));
  });
}

/** Sees that each fixture has a coming Moment, worded in the town's language. */
export async function keepProgramme(scene: Scene) {
  const { site, now, language, residents } = scene;
  for (const [line, fixture] of PROGRAMME.entries()) {
    const last = site.hosted[line];
    if (!last || Date.parse(last.endsAt) <= now) {
      const moment = await announce(fixture, scene, last?.id);
      if (!moment) continue;
      site.hosted[line] = { id: moment.id, endsAt: moment.endsAt, language };
      await gather(fixture, moment, scene);
    } else if (last.language !== language) {
      const host = fixture.twist === 'handover' ? nth(fixture.guests, 0) : fixture.host;
      await nth(residents, host).act(async ({ call }) => {
        await call('PATCH /moments/:id', {
          params: { id: last.id },
          body: wording(fixture, language),
        });
        last.language = language;
      });
    }
  }
}
