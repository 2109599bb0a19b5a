import { randomUUID } from 'node:crypto';
import { refusal } from '#core/contract/errors.ts';
import { nextPromotion, type Door } from '#core/moments/capacity.ts';
import { INVOLVED, momentState, type ParticipationState } from '#core/moments/lifecycle.ts';
import type { Kind } from '#core/notifications/kinds.ts';
import { DAY } from '#core/time.ts';
import type { Change } from '#server/events/change.ts';
import { joinMomentThread, leaveMomentThread } from '#server/features/chat/threads.ts';
import { notify } from '#server/features/notifications/notify.ts';
import type { MomentRow, Participation } from './tables.ts';

/** A Moment and its Participations, held for one transaction. Every write to either goes through it. */
export class Roster {
  readonly change: Change;
  readonly moment: MomentRow;
  readonly #members: Map<number, Participation>;
  /** Whose screens are out of date. */
  readonly #stale = new Set<number>();

  constructor(change: Change, moment: MomentRow, participations: Participation[] = []) {
    this.change = change;
    this.moment = moment;
    this.#members = new Map(participations.map((row) => [row.memberKey, row]));
  }

  /** Updating the Moment's row first makes all actions on it take turns, on both engines. */
  static async lock(change: Change, which: { key: number } | { id: string }) {
    const moment = await change.sql
      .updateTable('moments')
      .set((eb) => ({ version: eb('version', '+', 1) }))
      .where((eb) => eb.and(which))
      .returningAll()
      .executeTakeFirstOrThrow(() => refusal('not_found'));
    const participations = await change.sql
      .selectFrom('participations')
      .selectAll()
      .where('momentKey', '=', moment.key)
      .execute();
    return new Roster(change, moment, participations);
  }

  of(memberKey: number) {
    return this.#members.get(memberKey);
  }

  /** In the order in which they reached their state. */
  all(...states: ParticipationState[]) {
    return [...this.#members.values()]
      .filter(({ state }) => states.includes(state))
      .sort((a, b) => a.turn - b.turn);
  }

  /** The keys of those in these states, without the host. */
  guests(...states: ParticipationState[]) {
    return this.all(...states)
      .map(({ memberKey }) => memberKey)
      .filter((key) => key !== this.moment.hostKey);
  }

  get door(): Door {
    const { spots, acceptance, audience } = this.moment;
    const spotsLeft = spots - this.all('accepted').length;
    const state = momentState(this.moment, spotsLeft, this.change.now);
    return { state, spotsLeft, acceptance, audience };
  }

  async update(fields: Partial<Omit<MomentRow, 'key' | 'id'>>) {
    await this.change.sql
      .updateTable('moments')
      .set(fields)
      .where('key', '=', this.moment.key)
      .execute();
    Object.assign(this.moment, fields);
    this.#outdate();
  }

  /** Saves a Participation, and lets nobody else notice. */
  async write(row: Participation) {
    await this.change.sql
      .insertInto('participations')
      .values(row)
      .onConflict((conflict) => conflict.columns(['momentKey', 'memberKey']).doUpdateSet(row))
      .execute();
    this.#members.set(row.memberKey, row);
    this.#stale.add(row.memberKey);
  }

  /** The one way to `accepted`, and so the one capacity check. */
  async move(
    memberKey: number,
    state: ParticipationState,
    also: Partial<Pick<Participation, 'standing' | 'turn' | 'said' | 'metAt' | 'hostToldAt'>> = {},
  ) {
    const { change, moment } = this;
    const before = this.of(memberKey);
    const [seated, wasSeated] = [state === 'accepted', before?.state === 'accepted'];
    if (seated && !wasSeated) {
      if (this.door.spotsLeft <= 0) throw refusal('moment_full');
      await joinMomentThread(change, moment.key, memberKey);
    }
    if (wasSeated && !seated) {
      await leaveMomentThread(change, moment.key, memberKey);
      if (moment.heirKey === memberKey) await this.update({ heirKey: null });
    }
    const row = before?.state === state ? before : this.#entering(memberKey, state);
    await this.write({ ...row, ...also });
    this.#outdate();
  }

  /** Seats a guest or files their request. The host hears of each guest at most once a day. */
  async admit(memberKey: number, state: 'accepted' | 'requested', also: { turn?: number } = {}) {
    const { now } = this.change;
    const isNews = (this.of(memberKey)?.hostToldAt ?? 0) <= now - DAY;
    await this.move(memberKey, state, isNews ? { ...also, hostToldAt: now } : also);
    const kind = state === 'accepted' ? 'guest_joined' : 'join_request';
    if (isNews) await this.tell([this.moment.hostKey], kind, memberKey);
  }

  tell(to: (number | null)[], kind: Kind, actorKey?: number) {
    const readers = to.filter((key) => key !== null);
    return notify(this.change, { to: readers, kind, actorKey, momentKey: this.moment.key });
  }

  /** Ends every action: gives free spots to those in line, then has the screens refetch. */
  async settle() {
    for (let next = this.#nextInLine(); next; next = this.#nextInLine()) {
      const { memberKey, state, turn } = next.member;
      const seated = next.to === 'accepted';
      await this.admit(memberKey, next.to, seated ? {} : { turn });
      if (!seated) continue;
      await this.tell([memberKey], state === 'waitlisted' ? 'waitlist_promoted' : 'join_accepted');
    }
    if (this.#stale.size === 0) return;
    this.change.hint([...this.#stale], 'moment', this.moment.id);
    this.change.hint([...this.#stale], 'request');
  }

  #nextInLine() {
    return nextPromotion(this.door, this.all('requested', 'waitlisted'));
  }

  #entering(memberKey: number, state: ParticipationState): Participation {
    const lastTurn = this.#members.values().reduce((last, { turn }) => Math.max(last, turn), 0);
    return {
      momentKey: this.moment.key,
      memberKey,
      id: randomUUID(),
      standing: null,
      metAt: null,
      wishedAt: null,
      hostToldAt: null,
      ...this.of(memberKey),
      state,
      turn: lastTurn + 1,
      updatedAt: this.change.now,
      said: null,
    };
  }

  #outdate() {
    for (const { memberKey } of this.all(...INVOLVED)) this.#stale.add(memberKey);
  }
}
