import { ACTIVITY_NAMES } from '#core/moments/activities.ts';
import type { Moment } from '#core/moments/contract.ts';
import { isInvolved } from '#core/moments/lifecycle.ts';
import type { Viewer } from '#server/access/viewer.ts';
import type { Context } from '#server/context.ts';
import type { Download } from '#server/http/handler.ts';
import { loadMoment } from './load.ts';
import { requireMoment } from './visible.ts';

function statusOf({ state, myState }: Moment) {
  if (state === 'cancelled' || (myState !== null && !isInvolved(myState))) return 'CANCELLED';
  return myState === 'accepted' ? 'CONFIRMED' : 'TENTATIVE';
}

/** iCalendar text may hold no control character but a tab, and line breaks, which are escaped. */
const printable = (text: string) => text.replace(/[^\P{Cc}\t\r\n]/gu, ' ');

/** The id and a rising sequence make a calendar replace its copy, and not add another. */
export async function calendarFile(
  ctx: Context,
  viewer: Viewer,
  id: string,
  origin: string,
): Promise<Download> {
  const { ICalCalendar, ICalEventStatus } = await import('ical-generator');
  const now = ctx.clock.now();
  const { revision } = await requireMoment(ctx.db.read, viewer.key, id, now);
  const moment = await loadMoment(ctx, viewer.key, id);
  const url = `${origin}/moments/${id}`;
  const about = moment.description ?? ACTIVITY_NAMES[viewer.language][moment.activity];
  const calendar = new ICalCalendar({ prodId: '//Proximity//Moments//EN' });
  calendar.createEvent({
    id,
    sequence: revision,
    stamp: new Date(now),
    start: new Date(moment.startsAt),
    end: new Date(moment.endsAt),
    summary: printable(moment.title),
    description: `${printable(about)}\n${url}`,
    location: {
      ...(moment.placeName && { title: printable(moment.placeName) }),
      geo: { lat: moment.lat, lon: moment.lng },
    },
    status: ICalEventStatus[statusOf(moment)],
    url,
  });
  return { content: calendar.toString(), fileName: 'moment.ics' };
}
