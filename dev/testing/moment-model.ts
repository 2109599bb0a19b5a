import { HOUR, MINUTE } from '#core/time.ts';

/**
 * One Moment's rules, restated with none of the product's code, for the model-based test. Members
 * are numbers, and 0 hosts first. Each action answers whether the server should allow it.
 */
export class MomentModel {
  now: number;
  startsAt: number;
  spots = 3;
  acceptance = 'auto';
  audience = 'public';
  cancelled = false;
  host = 0;
  heir?: number;
  readonly states = new Map([[0, 'accepted']]);
  /** Those who asked or wait, in the order they came. */
  line: number[] = [];
  /** `true` once invited, `false` once turned away. */
  readonly wanted = new Map<number, boolean>();
  readonly #shutOut = new Set<number>();

  constructor(now: number) {
    this.now = now;
    this.startsAt = now + 3 * HOUR;
  }

  get endsAt() {
    return this.startsAt + 2 * HOUR;
  }

  get spotsLeft() {
    return this.spots - this.#count('accepted');
  }

  get state() {
    if (this.cancelled) return 'cancelled';
    if (this.now >= this.startsAt) return this.now >= this.endsAt ? 'ended' : 'started';
    return this.spotsLeft === 0 ? 'full' : 'open';
  }

  get #over() {
    return this.cancelled || this.now >= this.endsAt;
  }

  #count = (state: string) => [...this.states.values()].filter((one) => one === state).length;
  #is = (who: number, ...states: string[]) => states.includes(this.states.get(who) ?? '');
  #hosts = (who: number) => who === this.host && !this.#over;
  #direct = (who: number) => this.acceptance === 'auto' || this.wanted.get(who) === true;

  sees = (who: number) =>
    this.audience === 'public' || (this.states.has(who) && !this.#shutOut.has(who));

  #set(who: number, state: string) {
    this.states.set(who, state);
    this.#shutOut.delete(who);
    if (!this.#is(who, 'requested', 'waitlisted'))
      this.line = this.line.filter((one) => one !== who);
    else if (!this.line.includes(who)) this.line.push(who);
    if (who === this.heir && state !== 'accepted') this.heir = undefined;
    return true;
  }

  /** What happens by itself after any action or step of the clock. */
  settle() {
    for (const who of [...this.line]) {
      if (this.now >= this.startsAt) this.#set(who, 'declined');
      else if (this.state !== 'open') break;
      else if (this.#direct(who)) this.#set(who, 'accepted');
      else if (this.#count('requested') < this.spotsLeft) this.#set(who, 'requested');
      else if (this.#is(who, 'waitlisted')) break;
    }
    if (this.state !== 'ended') return;
    for (const who of this.states.keys()) if (this.#is(who, 'invited')) this.#set(who, 'declined');
  }

  join(who: number, willWait = false) {
    if (this.#over || !this.sees(who)) return false;
    if (this.#is(who, 'accepted', 'requested') || (willWait && this.#is(who, 'waitlisted')))
      return true;
    if (!(this.wanted.get(who) ?? this.audience === 'public')) return false;
    if (this.spotsLeft === 0)
      return willWait && this.state === 'full' && this.#set(who, 'waitlisted');
    if (this.#direct(who)) return this.#set(who, 'accepted');
    return this.state === 'open' && this.#set(who, 'requested');
  }

  leave(who: number) {
    if (who === this.host || this.#over || !this.sees(who)) return false;
    if (this.#is(who, 'invited')) this.#set(who, 'declined');
    else if (this.#is(who, 'accepted', 'requested', 'waitlisted')) this.#set(who, 'left');
    return true;
  }

  answer(who: number, guest: number, accepted: boolean) {
    if (!this.#hosts(who) || !this.#is(guest, 'requested')) return false;
    if (accepted) return this.spotsLeft > 0 && this.#set(guest, 'accepted');
    return this.remove(who, guest);
  }

  invite(who: number, guest: number) {
    if (!this.#hosts(who) || guest === who) return false;
    if (this.#is(guest, 'accepted')) return true;
    this.wanted.set(guest, true);
    return this.line.includes(guest) || this.#set(guest, 'invited');
  }

  remove(who: number, guest: number) {
    if (!this.#hosts(who) || guest === who || !this.states.has(guest)) return false;
    this.wanted.set(guest, false);
    return this.#set(guest, this.line.includes(guest) ? 'declined' : 'removed');
  }

  edit(who: number, changes: { spots?: number; acceptance?: string; audience?: string }) {
    if (!this.#hosts(who) || (changes.spots ?? this.spots) < this.#count('accepted')) return false;
    Object.assign(this, changes);
    return true;
  }

  postpone(who: number) {
    if (!this.#hosts(who) || this.state === 'started') return false;
    this.startsAt += HOUR;
    for (const guest of this.audience === 'invite' ? this.states.keys() : []) {
      if (this.wanted.get(guest) || !this.#is(guest, 'declined', 'left', 'removed')) continue;
      this.wanted.set(guest, false);
      this.#shutOut.add(guest);
    }
    return true;
  }

  cancel(who: number) {
    if (this.#hosts(who)) Object.assign(this, { cancelled: true, heir: undefined });
    return who === this.host && this.cancelled;
  }

  offer(who: number, guest: number) {
    if (!this.#hosts(who) || guest === who || !this.#is(guest, 'accepted')) return false;
    this.heir = guest;
    return true;
  }

  dropOffer(who: number) {
    if (who !== this.host && who !== this.heir) return false;
    this.heir = undefined;
    return true;
  }

  takeOver(who: number) {
    if (who === this.heir && !this.#over) Object.assign(this, { host: who, heir: undefined });
    return who === this.host;
  }

  coming = (who: number) => this.#is(who, 'accepted') && !this.#over;
  here = (who: number) => this.coming(who) && this.now >= this.startsAt - 15 * MINUTE;
  wish = (who: number) =>
    this.#is(who, 'accepted') && !this.cancelled && this.now >= this.endsAt + HOUR;
}
