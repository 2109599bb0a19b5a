import ICAL from 'ical.js';
import sharp from 'sharp';
import { distance, offset } from '#core/geo.ts';
import { snap } from '#core/presence/grid.ts';
import { HOUR, toInstant } from '#core/time.ts';
import { cast, hostMoment } from '#dev/testing/moments.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();
const see = (member, moment) => member.call('GET /moments/:id', moment);
const ids = (moments) => moments.map((moment) => (moment.params ?? moment).id);
const nearby = async (query) => ids((await ben.call('GET /moments', { query })).items);
const pins = async (query) => ids((await ben.call('GET /map', { query })).moments);

let host, ana, ben;
let town = PARIS;
beforeEach(async () => {
  [host, ana, ben] = await cast(world, 'Hugo', 'Ana', 'Ben');
  town = offset(town, -20_000, 0);
});

test("a browser sees the host's name and photo, guests as initials, a snapped pin and no member's id", async () => {
  const moment = await hostMoment(world, host, town, [ana]);
  const seen = await see(ben, moment);
  expect(seen).toMatchObject({ ...snap(town), approximate: true, myState: null, spotsLeft: 2 });
  expect(seen.host).toEqual({ firstName: 'Hugo', photoUrl: expect.stringContaining(seen.id) });
  expect(seen.participants).toEqual([{ initial: 'H' }, { initial: 'A' }]);
  expect(seen).not.toHaveProperty('threadId');
  expect((await ben.fetch(seen.host.photoUrl)).headers.get('content-type')).toBe('image/jpeg');
  expect(await see(ana, moment)).toMatchObject({
    ...town,
    approximate: false,
    host: { id: host.id },
  });
});

test('a gazetteer place is exact for everyone', async () => {
  const [{ lat, lng }] = (await host.call('GET /places', { query: PARIS })).items;
  const moment = await hostMoment(world, host, { lat, lng });
  expect(await see(ben, moment)).toMatchObject({ lat, lng, approximate: false });
});

test.each([
  ['in Geneva', { lat: 46.2044, lng: 6.1432 }],
  ['across the date line', { lat: -16.8, lng: 179.995 }],
  ['in Svalbard', { lat: 78.22, lng: 15.63 }],
])('Nearby reaches 5 km from the snapped pin, never the exact one, %s', async (_where, pin) => {
  const moment = await hostMoment(world, host, pin);
  let toldApart = 0;
  for (let turn = 0; turn < 16; turn++) {
    const metres = turn % 2 ? 4985 : 5015;
    const from = offset(snap(pin), metres * Math.cos(turn), metres * Math.sin(turn));
    const inside = distance(from, snap(pin)) <= 5000;
    expect(await nearby(from)).toEqual(inside ? ids([moment]) : []);
    if (inside !== distance(from, pin) <= 5000) toldApart++;
  }
  expect(toldApart).toBeGreaterThan(0);
});

test('Nearby and the map keep full Moments, and drop invite-only, cancelled and closed ones', async () => {
  const full = await hostMoment(world, host, { ...town, spots: 2 }, [ana]);
  const manual = await hostMoment(world, host, { ...town, acceptance: 'manual' });
  const [hidden, cancelled] = [
    await hostMoment(world, host, town),
    await hostMoment(world, host, town),
  ];
  expect(await pins(town)).toHaveLength(4);
  await host.call('PATCH /moments/:id', { ...hidden, body: { audience: 'invite' } });
  await host.call('POST /moments/:id/cancel', cancelled);
  await expect(see(ben, hidden)).rejects.toMatchObject({ status: 404 });
  for (const [hours, listed] of [
    [0, [full, manual]],
    [3, [full]],
    [2, []],
  ]) {
    world.clock.advance(hours * HOUR);
    expect([await nearby(town), await pins(town)]).toEqual([ids(listed), ids(listed)]);
  }
});

test("the filters choose by activity, language and the day at the Moment's place", async () => {
  const auckland = { lat: -36.85, lng: 174.76 };
  const evening = await hostMoment(world, host, {
    ...auckland,
    startsAt: '2027-03-04T23:30:00+13:00',
    language: 'fr',
  });
  const night = await hostMoment(world, host, {
    ...auckland,
    startsAt: '2027-03-05T00:30:00+13:00',
    activity: 'walk',
  });
  expect(await nearby(auckland)).toEqual(ids([evening, night]));
  expect(await nearby({ ...auckland, day: '2027-03-04' })).toEqual(ids([evening]));
  expect(await nearby({ ...auckland, day: '2027-03-05' })).toEqual(ids([night]));
  expect(await nearby({ ...auckland, activity: 'walk' })).toEqual(ids([night]));
  expect(await nearby({ ...auckland, language: 'fr' })).toEqual(ids([evening]));
});

test('Nearby, Mine and Requests page through equal times with nothing lost or repeated', async () => {
  const made = [];
  for (let at = 0; at < 32; at++) {
    made.push(
      await hostMoment(world, at < 16 ? host : ana, { ...town, acceptance: 'manual' }, [ana, ben]),
    );
  }
  const twoPages = async (member, route, query) => {
    const first = await member.call(route, { query });
    const second = await member.call(route, { query: { ...query, cursor: first.next } });
    expect(second.next).toBeNull();
    return ids([...first.items, ...second.items]);
  };
  expect(await twoPages(ben, 'GET /moments', town)).toEqual(ids(made));
  expect(await twoPages(ben, 'GET /moments/mine')).toEqual(ids(made));
  expect(new Set(await twoPages(host, 'GET /requests')).size).toBe(32);
});

test('an independent parser reads the calendar file, and it stays right through an edit and a cancellation', async () => {
  const title = 'Tea, cake; a \\ chat\r\nEND:VEVENT\n🎲👩‍👩‍👧‍👦 à très bientôt 🎉🎉🎉🎉🎉🎉';
  const placeName = 'Chez "Léa", 2; rue\nHaute';
  const moment = await hostMoment(
    world,
    host,
    { ...town, title, placeName, startsAt: '2027-03-10T19:00:00+01:00' },
    [ana],
  );
  async function read(member) {
    const text = new TextDecoder().decode(
      await member.call('GET /moments/:id/calendar.ics', moment),
    );
    const [event, ...others] = new ICAL.Component(ICAL.parse(text)).getAllSubcomponents('vevent');
    expect(others).toEqual([]);
    const { uid, sequence, summary, location, startDate, endDate } = new ICAL.Event(event);
    const [start, end] = [startDate, endDate].map((time) => toInstant(time.toUnixTime() * 1000));
    const [status, geo] = ['status', 'geo'].map((name) => event.getFirstPropertyValue(name));
    return { uid, sequence, summary, location, start, end, status, geo };
  }
  const uid = moment.params.id;
  expect(await read(ana)).toEqual({
    ...{
      uid,
      sequence: 0,
      summary: title.replace('\r', ''),
      location: placeName,
      status: 'CONFIRMED',
    },
    ...{
      start: '2027-03-10T18:00:00.000Z',
      end: '2027-03-10T20:00:00.000Z',
      geo: [town.lat, town.lng],
    },
  });
  expect((await read(ben)).geo).toEqual(Object.values(snap(town)));
  await host.call('PATCH /moments/:id', { ...moment, body: { startsAt: '2027-03-11T18:00:00Z' } });
  expect(await read(ana)).toMatchObject({ uid, sequence: 1, start: '2027-03-11T18:00:00.000Z' });
  await host.call('POST /moments/:id/cancel', moment);
  expect(await read(ana)).toMatchObject({ uid, sequence: 2, status: 'CANCELLED' });
});

test('the share page previews a public Moment in both languages, with no person and no place', async () => {
  const title = '"><script>alert(1)</script>';
  const moment = await hostMoment(world, host, { title, startsAt: '2027-03-10T19:00:00+01:00' }, [
    ana,
  ]);
  const open = (language) =>
    fetch(`${world.url}/m/${moment.params.id}`, { headers: { 'accept-language': language } });
  const [english, french] = [await (await open('en')).text(), await (await open('fr-CA')).text()];
  expect(english).toMatch(
    /og:description" content="Coffee · Wednesday,? 10 March 2027 at 19:00 · Paris"/,
  );
  expect(french).toContain(
    'og:description" content="Café · mercredi 10 mars 2027 à 19:00 · Paris"',
  );
  expect(english).toContain('og:title" content="&quot;&gt;&lt;script&gt;');
  expect(english).toContain(`href="/moments/${moment.params.id}"`);
  expect(english).toContain('2 spots left');
  expect(english).not.toMatch(/<script|Hugo|Ana|Corner|48\.85|2\.35/);
  const picture = await fetch(/og:image" content="(.*?coffee.evening.png)"/.exec(english)[1]);
  expect(await sharp(await picture.arrayBuffer()).metadata()).toMatchObject({
    width: 1200,
    height: 630,
  });

  await host.call('PATCH /moments/:id', { ...moment, body: { audience: 'invite' } });
  const [hidden, missing] = [await open('en'), await fetch(`${world.url}/m/nothing`)];
  expect([hidden.status, await hidden.text()]).toEqual([404, await missing.text()]);
});

test('a block leaves no gap among the initials, which would show where the blocker will be', async () => {
  const moment = await hostMoment(world, host, town, [ana]);
  const before = await see(ben, moment);
  await ana.call('PUT /moments/:id/block', await hostMoment(world, ben, town));
  expect(await see(ben, moment)).toEqual(before);
});
