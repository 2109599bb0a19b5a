import { isStayInTouchOpen } from '#core/moments/lifecycle.ts';
import { isAskedIfComing } from '#core/moments/prompts.ts';
import { remindAt, stayInTouchWindow, type Span } from '#core/moments/timing.ts';
import { PING_RULES } from '#core/presence/pings.ts';
import { SECOND } from '#core/time.ts';
import { transact } from '#server/events/change.ts';
import type { Job } from '#server/jobs/job.ts';
import { alertThoseNearby } from './alerts.ts';
import { relist } from './listings.ts';
import { recordMeetups } from './meetups.ts';
import { Roster } from './roster.ts';
import type { MomentRow } from './tables.ts';

type StepName = NonNullable<MomentRow['step']>;

interface Step {
  dueAt: (moment: Span) => number;
  /** After downtime it runs late, and must send nothing that is no longer true. */
  run: (roster: Roster) => Promise<void>;
  next: StepName | null;
}

/** A Moment's life. Each step commits with the pointer to the next, so each happens once. */
const STEPS: Record<StepName, Step> = {
  announce: { dueAt: () => 0, run: alertThoseNearby, next: 'remind' },
  remind: {
    dueAt: remindAt,
    async run(roster) {
      const asked = roster
        .all('accepted')
        .filter((guest) => isAskedIfComing(roster.moment, guest, roster.change.now));
      await roster.tell(
        asked.map(({ memberKey }) => memberKey),
        'reminder',
      );
    },
    next: 'start',
  },
  start: {
    dueAt: ({ startsAt }) => startsAt,
    async run(roster) {
      const waiting = roster.guests('requested', 'waitlisted');
      for (const key of waiting) await roster.move(key, 'declined');
      await roster.tell(waiting, 'join_declined');
    },
    next: 'end',
  },
  end: {
    dueAt: ({ endsAt }) => endsAt,
    async run(roster) {
      for (const key of roster.guests('invited'))
        await roster.move(key, 'declined', { standing: null });
      await relist(roster.change, roster.moment);
    },
    next: 'prompt',
  },
  prompt: {
    dueAt: (moment) => stayInTouchWindow(moment).opensAt,
    async run(roster) {
      const met = roster.all('accepted').map(({ memberKey }) => memberKey);
      if (met.length < 2 || !isStayInTouchOpen(roster.moment, roster.change.now)) return;
      await roster.tell(met, 'stay_in_touch');
    },
    next: 'lastPings',
  },
  lastPings: {
    dueAt: ({ endsAt }) => endsAt + PING_RULES.maxAgeMs,
    run: recordMeetups,
    next: 'forget',
  },
  forget: {
    dueAt: (moment) => stayInTouchWindow(moment).closesAt,
    async run({ change, moment }) {
      await change.sql.deleteFrom('stayInTouch').where('momentKey', '=', moment.key).execute();
    },
    next: null,
  },
};

const pointTo = (step: StepName | null, moment: Span) => ({
  step,
  stepAt: step && STEPS[step].dueAt(moment),
});

/** A new start gets its own reminder, unless that would come on the heels of the edit's notice. */
export function stepAfterEdit(before: MomentRow, after: Span, now: number) {
  if (before.startsAt === after.startsAt || before.step === 'announce')
    return pointTo(before.step, after);
  return pointTo(remindAt(after) > now ? 'remind' : 'start', after);
}

async function takeDueSteps(roster: Roster) {
  const { moment, change } = roster;
  while (moment.step && (moment.stepAt ?? 0) <= change.now) {
    const { run, next } = STEPS[moment.step];
    await run(roster);
    await roster.update(pointTo(next, moment));
  }
  await roster.settle();
}

/** Few enough that members' writes do not wait long behind them. */
const AT_ONCE = 8;

export const lifecycleJob: Job = {
  name: 'moments',
  everyMs: 30 * SECOND,
  async run(ctx) {
    const due = ctx.db.read
      .selectFrom('moments')
      .select('key')
      .where('step', 'in', Object.keys(STEPS) as StepName[])
      .where('stepAt', '<=', ctx.clock.now())
      .limit(AT_ONCE);
    const advance = (which: { key: number }) =>
      transact(ctx, async (change) => takeDueSteps(await Roster.lock(change, which)));
    for (let some = await due.execute(); some.length > 0; some = await due.execute()) {
      await Promise.all(some.map(advance));
    }
  },
};
