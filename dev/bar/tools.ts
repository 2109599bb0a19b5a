import { callDemo } from './dev-api.ts';
import { guide } from './guide.ts';
import { openTabAs } from './members.ts';
import { online } from './network.ts';
import { mapCentre, moveTo, position } from './position.ts';
import type { TextName } from './texts.ts';
import { skip, skipped } from './time.ts';

/** A button of the bar. It may answer with something to tell the visitor. */
export interface Tool {
  label(): TextName;
  use(): Promise<TextName | void> | TextName | void;
}

export const skips: Tool[] = ([5, 60, 180] as const).map((minutes) => ({
  label: () => `skip${minutes}`,
  async use(): Promise<TextName> {
    await skip(minutes);
    guide(`skip${minutes}`);
    return 'skipped';
  },
}));

async function putMeHere() {
  const centre = mapCentre();
  if (!centre) return 'no_map';
  await moveTo(centre);
  await skipped.fire();
  return 'moved';
}

async function sendResident() {
  const momentId = /^\/moments\/([\da-f-]{36})/.exec(location.pathname)?.[1];
  if (!momentId) return 'no_moment';
  await callDemo('guests', { momentId });
  return 'residentSent';
}

const newTab = (role: 'member' | 'moderator') => () => {
  const here = position.get();
  return here ? openTabAs(role, here) : 'no_position';
};

export const tools: Tool[] = [
  { label: () => 'putMeHere', use: putMeHere },
  { label: () => 'newMember', use: newTab('member') },
  { label: () => 'sendResident', use: sendResident },
  { label: () => (online.get() ? 'goOffline' : 'goOnline'), use: () => online.set(!online.get()) },
  { label: () => 'console', use: newTab('moderator') },
];
