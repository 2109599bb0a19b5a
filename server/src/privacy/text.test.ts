import escapeHtml from 'escape-html';
import ICAL from 'ical.js';
import { say } from '#dev/testing/acts.ts';
import { eventually } from '#dev/testing/eventually.ts';
import { hostMoment } from '#dev/testing/moments.ts';
import { AWKWARD_TEXTS } from '#dev/testing/privacy/malformed.ts';
import { openSocket } from '#dev/testing/socket.ts';
import { unzip } from '#dev/testing/unzip.ts';
import { PARIS, useWorld } from '#dev/testing/world.ts';

const world = useWorld();

test.each(AWKWARD_TEXTS)(
  '%j stays text in answers, frames, pushes, mail, pages, calendars and exports',
  async (text) => {
    const author = await world.member({
      firstName: text,
      bio: text,
      homeCity: { name: text, ...PARIS },
    });
    const reader = await world.member({ moderator: true });
    const written = { title: text, placeName: text, description: text };
    const moment = await hostMoment(world, author, written);
    const { threadId } = await world.connect(author, reader);
    const socket = await openSocket(world.url, reader);
    await socket.subscribe(`thread:${threadId}`);
    const message = await say(author, threadId, text);
    await author.call('POST /moments/:id/invitations', {
      ...moment,
      body: { personIds: [reader.id] },
    });
    await world.advance();

    expect(await reader.call('GET /moments/:id', moment)).toMatchObject({
      ...written,
      host: { firstName: text, bio: text },
    });
    await eventually(() => expect(socket.messages()).toMatchObject([{ body: text }]));
    const pushed = (kind) =>
      world.outbox.sent.push.find(({ to, data }) => to === reader.pushToken && data.kind === kind);
    expect(pushed('message')).toMatchObject({ title: text, body: text });
    expect(
      `${pushed('invitation').title} ${pushed('invitation').body}`.split(text).length,
    ).toBeGreaterThan(2);

    const page = await (await fetch(`${world.url}/m/${moment.params.id}`)).text();
    expect(page).toContain(`>${escapeHtml(text)}</h1>`);
    expect(page).not.toContain('<img src=x');
    const calendar = new TextDecoder().decode(
      await reader.call('GET /moments/:id/calendar.ics', moment),
    );
    const event = new ICAL.Event(
      new ICAL.Component(ICAL.parse(calendar)).getFirstSubcomponent('vevent'),
    );
    expect([event.summary, event.location]).toEqual(Array(2).fill(text.replace('\r', '')));
    const files = await unzip(await author.call('GET /me/export'));
    expect(JSON.parse(files['profile.json'])).toMatchObject({
      firstName: text,
      homeCity: { name: text },
    });
    expect(JSON.parse(files['moments.json'])).toMatchObject([written]);

    await reader.call('POST /messages/:id/report', {
      params: { id: message.id },
      body: { reason: 'other', note: text },
    });
    const [report] = (await reader.call('GET /moderation/reports')).items;
    expect(report).toMatchObject({ note: text, evidence: { message: { body: text } } });
    await reader.call('POST /moderation/reports/:id/actions', {
      params: { id: report.id },
      body: { action: 'suspend', reason: text },
    });
    await world.advance();
    const { mail } = world.outbox.sent;
    expect(mail.findLast(({ to }) => to === author.email).text).toContain(text);
    expect(mail.filter(({ to, subject }) => (to + subject).includes(text))).toEqual([]);
  },
);
