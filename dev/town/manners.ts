import type { Moment } from '#core/moments/contract.ts';
import { toWallTime } from '#core/moments/wall-time.ts';
import { MINUTE } from '#core/time.ts';
import { answerTo, LINES } from './lines.ts';
import { isVisitor, languageOf, type Memory } from './memory.ts';
import { FICKLE } from './programme.ts';
import type { Resident, Self } from './resident.ts';
import { say } from './say.ts';

export const SETS_OFF_MS = 20 * MINUTE;

const companyAt = ({ participants }: Moment) => participants.filter((person) => 'id' in person);

async function acceptRequests(self: Self, memory: Memory) {
  for (const { id, kind, person } of (await self.call('GET /requests')).items) {
    const { threadId } = await self.call('POST /requests/:id/accept', { params: { id } });
    if (!threadId || kind === 'join' || !isVisitor(memory, person.id)) continue;
    const line = kind === 'unlock' ? LINES.unlocked : LINES.invited;
    await say(self, threadId, id, { body: line[languageOf(memory, person.id)] });
  }
}

/** In a group, the first resident on the list answers for all. */
async function answerMessages(self: Self, memory: Memory, moments: Moment[]) {
  for (const { id, unread, closed, momentId, lastMessage } of (await self.call('GET /threads'))
    .items) {
    if (unread === 0 || !lastMessage) continue;
    const { items } = await self.call('GET /threads/:id/messages', {
      params: { id },
      query: { order: 'desc' },
    });
    const heard = items
      .slice(0, unread)
      .find(({ senderId }) => senderId && isVisitor(memory, senderId));
    await self.call('PUT /threads/:id/read', {
      params: { id },
      body: { upTo: lastMessage.sentAt },
    });
    const moment = moments.find((mine) => mine.id === momentId);
    const speaker = moment
      ? companyAt(moment).find((person) => !isVisitor(memory, person.id))
      : self;
    if (closed || !heard?.senderId || speaker?.id !== self.id) continue;
    const said = items.map(({ body }) => body);
    await say(self, id, heard.id, {
      body: answerTo(heard.body, said)[languageOf(memory, heard.senderId)],
    });
  }
}

/** A resident has no share sheet, so they write to a visitor whom they are connected with. */
async function tellAFriend(self: Self, memory: Memory, moment: Moment) {
  const going = companyAt(moment).map(({ id }) => id);
  const friend = (await self.call('GET /threads')).items.find(
    ({ person, closed }) =>
      !closed && person && isVisitor(memory, person.id) && !going.includes(person.id),
  );
  if (!friend?.person) return;
  const body = LINES.whereabouts[languageOf(memory, friend.person.id)]
    .replace('TIME', toWallTime(Date.parse(moment.startsAt), moment.timeZone).time)
    .replace('PLACE', () => moment.placeName);
  await say(self, friend.id, moment.id, { body });
}

async function takePart(self: Self, memory: Memory, moment: Moment, now: number) {
  const { call } = self;
  const { id, threadId, state, prompt, hosting } = moment;
  const params = { id };
  const others = companyAt(moment).filter((person) => person.id !== self.id);

  if (prompt === 'stay_in_touch') {
    await call('PUT /moments/:id/stay-in-touch', {
      params,
      body: { personIds: others.map((person) => person.id) },
    });
  }
  if (state === 'ended' || state === 'cancelled' || !threadId) return;
  if (prompt === 'still_coming') {
    const dropsOut =
      FICKLE.includes(self.index) && !isVisitor(memory, companyAt(moment)[0]?.id ?? '');
    await call(dropsOut ? 'POST /moments/:id/leave' : 'POST /moments/:id/coming', { params });
    if (dropsOut) return;
  }
  if (moment.offeredTo === self.id) await call('POST /moments/:id/handover/accept', { params });
  if (state === 'started') {
    if (!moment.attended) await call('POST /moments/:id/here', { params });
  } else if (!hosting && Date.parse(moment.startsAt) - now <= SETS_OFF_MS) {
    const preset = self.index % 4 === 0 && !moment.meetNow ? 'running_late' : 'on_my_way';
    await say(self, threadId, preset, { preset, body: LINES[preset][memory.language] });
    await tellAFriend(self, memory, moment);
  }
  for (const guest of others.filter((person) => hosting && isVisitor(memory, person.id))) {
    const body = LINES.welcome[languageOf(memory, guest.id)].replace(
      'NAME',
      () => guest.firstName ?? guest.initial,
    );
    await say(self, threadId, guest.id, { body });
  }
}

/** A resident looks at their phone and does what it asks. Gives the start of their next Moment. */
export async function attend(resident: Resident, memory: Memory, now: number): Promise<number> {
  await resident.act((self) => acceptRequests(self, memory));
  const mine = await resident.act(({ call }) => call('GET /moments/mine'));
  const moments = mine?.items.filter(({ myState }) => myState === 'accepted') ?? [];
  await resident.act((self) => answerMessages(self, memory, moments));
  for (const moment of moments) await resident.act((self) => takePart(self, memory, moment, now));
  return Math.min(
    ...moments.map(({ startsAt }) => Date.parse(startsAt)).filter((start) => start > now),
  );
}
