import { cast, hostMoment } from '#dev/testing/moments.ts';
import { refused } from '#dev/testing/refused.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';
import { exportMoments } from './export.ts';

const world = useWorld();
const description = 'Gate 12 <b>north</b>.\nBring water.';

/** Where the description shows to a member. */
async function readIn(member, moment) {
  const copies = {
    screen: JSON.stringify(await member.call('GET /moments/:id', moment)),
    calendar: Buffer.from(await member.call('GET /moments/:id/calendar.ics', moment)).toString(),
    export: JSON.stringify(await exportMoments(world.ctx, member)),
    list: JSON.stringify(await member.call('GET /moments', { query: PARIS })),
    link: await (await fetch(`${world.url}/m/${moment.params.id}`)).text(),
  };
  expect(copies.link).not.toContain('<b>');
  return Object.keys(copies).filter((where) => copies[where].includes('Gate 12'));
}

test("a description is for the host's guests alone, unless the Moment is public and at a known place", async () => {
  const [host, ana] = await cast(world, 'Hugo', 'Ana');
  await world.connect(host, ana);
  const moment = await hostMoment(world, host, { description, acceptance: 'manual' }, [ana]);
  const edit = (body) => host.call('PATCH /moments/:id', { ...moment, body });
  expect(await readIn(host, moment)).toEqual(['screen', 'calendar', 'export']);
  expect(await readIn(ana, moment)).toEqual([]);

  await ana.call('POST /moments/:id/leave', moment);
  await host.call('POST /moments/:id/invitations', { ...moment, body: { personIds: [ana.id] } });
  expect(await readIn(ana, moment)).toEqual(['screen', 'calendar', 'export']);
  await ana.call('POST /moments/:id/leave', moment);
  expect(await readIn(ana, moment)).toEqual([]);

  const [{ lat, lng }] = (await host.call('GET /places', { query: { q: 'notre dame', ...PARIS } }))
    .items;
  expect(await edit({ lat, lng })).toMatchObject({ description });
  expect(await readIn(ana, moment)).toEqual(['screen', 'calendar', 'export', 'link']);

  await edit({ audience: 'invite' });
  await host.call('POST /moments/:id/invitations', { ...moment, body: { personIds: [ana.id] } });
  const params = { ...moment.params, personId: ana.id };
  await host.call('DELETE /moments/:id/guests/:personId', { params });
  expect(await readIn(ana, moment)).toEqual([]);
  expect(await edit({ description: ' ' })).not.toHaveProperty('description');
});

test('a description passes the word filter, when it is written and when it is edited', async () => {
  const host = await world.member();
  const body = { description: 'Pas de connards' };
  await refused(hostMoment(world, host, body), 'offensive');
  await refused(
    host.call('PATCH /moments/:id', { ...(await hostMoment(world, host)), body }),
    'offensive',
  );
});
