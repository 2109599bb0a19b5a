import { hash } from 'node:crypto';
import { HOUR } from '#core/time.ts';
import { host, join, said, say } from './acts.ts';
import { PARIS, type Member, type World } from './world.ts';

export const SAMPLE_MEMBER = 'ana@example.org';

/** A little of everything that a town keeps. Gives the member who can see all of it. */
export async function fillSampleTown(world: World) {
  const ana = await world.member({ email: SAMPLE_MEMBER, firstName: 'Ana', moderator: true });
  const zoe = await world.member({ firstName: 'Zoé', bio: 'Café, "tea" & 🚲\nEvery day' });
  const ben = await world.member({ firstName: 'Ben' });
  const gone = await world.member({ firstName: 'Dan' });
  await world.cross(ana, zoe, 3);
  await world.cross(ana, ben);

  await zoe.call('POST /people/:id/unlock', { params: { id: ana.id } });
  await ben.call('POST /people/:id/unlock', { params: { id: ana.id } });
  await ana.call('POST /people/:id/unlock', { params: { id: zoe.id } });
  const { threadId = '' } = await ana.call('GET /people/:id', { params: { id: zoe.id } });
  await say(zoe, threadId, "À tout à l'heure ! 👋");

  const moment = await host(ana, world.clock.now() + 5 * HOUR, { spots: 4 });
  for (const guest of [zoe, gone]) await join(guest, moment);
  await say(gone, moment.threadId!, '007');
  await gone.call('DELETE /me');

  await ana.call('POST /people/:id/report', {
    params: { id: ben.id },
    body: { reason: 'fake', note: 'Not his photo' },
  });
  return ana;
}

/** What the API tells a member, with the digest of every photo that it names. */
export async function answersTo(member: Member) {
  const near = `lat=${PARIS.lat}&lng=${PARIS.lng}`;
  const answers: Record<string, unknown> = {};
  for (const path of [
    'me',
    'crossings',
    'requests',
    'threads',
    'history',
    'moments/mine',
    `moments?${near}`,
    'moderation/reports',
  ]) {
    const response = await member.fetch(`/api/${path}`);
    if (!response.ok) throw new Error(`/api/${path} answered ${response.status}`);
    answers[path] = await response.json();
  }
  for (const url of new Set(JSON.stringify(answers).match(/(?<=")\/api\/[^"]*photo[^"]*/g))) {
    const response = await member.fetch(url);
    answers[url] = `${response.status} ${hash('sha1', await response.bytes())}`;
  }
  for (const { id } of (await member.call('GET /threads', { query: {} })).items) {
    answers[`threads/${id}`] = await said(member, id);
  }
  return answers;
}
