import { splitGraphemes } from 'unicode-segmenter/grapheme';
import { LOCALES, type Language } from '#core/languages.ts';
import { ACTIVITY_NAMES } from '#core/moments/activities.ts';
import { KINDS } from '#core/notifications/kinds.ts';
import type { Person } from '#core/people/contract.ts';
import { nameOf } from '#core/people/names.ts';
import { loadPeople } from '#server/access/people.ts';
import type { Context } from '#server/context.ts';
import type { Facts } from './facts.ts';
import type { Detail } from './notify.ts';
import { en } from './texts/en.ts';
import { fr } from './texts/fr.ts';
import type { Parts, Wording } from './texts/wording.ts';

const WORDINGS: Record<Language, Wording> = { en, fr };

/** In code units, each at most 6 bytes of JSON, so that a push stays under 4,096 bytes. */
const LONGEST = { title: 120, body: 400 };

function shorten(text: string, most: number) {
  if (text.length <= most) return text;
  let kept = '';
  for (const character of splitGraphemes(text)) {
    if (kept.length + character.length >= most) break;
    kept += character;
  }
  return `${kept}…`;
}

/** "Mon 1 Mar, 19:00 · Corner Café", in the Moment's own time zone. */
function planOf({ startsAt, timeZone, placeName }: Facts, locale: string) {
  if (startsAt === null || timeZone === null) return '';
  const time = new Date(startsAt).toLocaleString(locale, {
    timeZone,
    weekday: 'short',
    day: 'numeric',
    month: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });
  return [time.charAt(0).toUpperCase() + time.slice(1), placeName].filter(Boolean).join(' · ');
}

function write(language: Language, facts: Facts, actor: Person | undefined) {
  const wording = WORDINGS[language];
  const { activity, action, reason = '' } = JSON.parse(facts.detail ?? '{}') as Detail;
  const parts: Parts = {
    name: actor ? nameOf(actor) : wording.someone,
    moment: facts.title ?? undefined,
    plan: facts.kind === 'message' ? '' : planOf(facts, LOCALES[language]),
    message: facts.preset ? wording.presets[facts.preset] : (facts.body ?? ''),
    activity: activity ? ACTIVITY_NAMES[language][activity] : '',
    action: action ? wording.actions[action] : '',
    reason,
  };
  const { title = facts.title ?? wording.aMoment, body } = wording.kinds[facts.kind](parts);
  const ids = { person: actor?.id, moment: facts.momentId, thread: facts.threadId, account: '' };
  const { about } = KINDS[facts.kind];
  const photo = actor?.photos[0];
  return {
    title,
    body: body.trimEnd(),
    data: { kind: facts.kind, id: ids[about] ?? '' },
    // Beside a Moment or a message, a blurred photo would put a name to a crossing or a dot.
    photoUrl: photo?.blurred && about !== 'person' ? undefined : photo?.url,
  };
}

/** Passes the people in these rows through the gate, and gives the function that words each row. */
export async function writerFor(
  ctx: Context,
  reader: { key: number; language: Language },
  rows: Facts[],
) {
  const actors = rows.map(({ actorKey }) => actorKey);
  const people = await loadPeople(ctx, reader.key, actors);
  return (facts: Facts) =>
    write(reader.language, facts, facts.actorKey ? people.get(facts.actorKey) : undefined);
}

export const fitForPush = ({ title, body, data }: ReturnType<typeof write>) => ({
  title: shorten(title, LONGEST.title),
  body: shorten(body, LONGEST.body),
  data,
});
