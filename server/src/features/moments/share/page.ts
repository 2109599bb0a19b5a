import { readFileSync } from 'node:fs';
import { LOCALES, type Language } from '#core/languages.ts';
import { ACTIVITY_NAMES, type Activity } from '#core/moments/activities.ts';
import type { MomentState } from '#core/moments/lifecycle.ts';
import { sharePath } from '#core/moments/nearby.ts';
import { skyAt } from '#core/moments/poster/poster.ts';
import type { Span } from '#core/moments/timing.ts';
import { toWallTime } from '#core/moments/wall-time.ts';
import { html, Html } from '#server/http/html.ts';
import { posterPath, posterSvg, PREVIEW } from './poster.ts';
import { TEXTS } from './texts.ts';

const style = new Html(
  `<style>${readFileSync(new URL('page.css', import.meta.url), 'utf8')}</style>`,
);

/** All that a link gives away: no person, no place and no position. */
export interface Shared extends Span {
  id: string;
  activity: Activity;
  title: string;
  description: string;
  timeZone: string;
  town?: string;
  state: MomentState;
  spots: number;
  spotsLeft: number;
}

interface Site {
  name: string;
  origin: string;
}

export function missingPage(language: Language) {
  const { missing, why, others } = TEXTS[language];
  const body = html`<h1>${missing}</h1>
    <p>${why}</p>
    <a class="button" href="/moments">${others}</a>`;
  return { language, title: missing, body };
}

const ending = ({ state }: Shared, language: Language) =>
  (state === 'ended' || state === 'cancelled') && TEXTS[language][state];

/** What a messenger shows under the link. */
function preview(moment: Shared, language: Language, { name, origin }: Site) {
  const { id, title, activity, startsAt, timeZone, town } = moment;
  const locale = LOCALES[language];
  const when = new Date(startsAt).toLocaleString(locale, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  });
  const facts = [ending(moment, language), ACTIVITY_NAMES[language][activity], when, town];
  const properties = {
    type: 'website',
    site_name: name,
    locale: locale.replace('-', '_'),
    title,
    description: facts.filter(Boolean).join(' · '),
    url: `${origin}${sharePath(id)}?lang=${language}`,
    image: origin + posterPath(activity, skyAt(toWallTime(startsAt, timeZone).time)),
    'image:width': PREVIEW.width,
    'image:height': PREVIEW.height,
  };
  return html`<meta name="robots" content="noindex" />
    <meta name="twitter:card" content="summary_large_image" />
    ${Object.entries(properties).map(([key, value]) => html`<meta property="og:${key}" content="${value}" />`)}`;
}

function nextStep(moment: Shared, language: Language) {
  const { id, spots, spotsLeft } = moment;
  const [texts, over] = [TEXTS[language], ending(moment, language)];
  if (over)
    return html`<p class="seats">${over}</p>
      <a class="button" href="/moments">${texts.others}</a>`;
  const seats = Array.from(
    { length: spots },
    (_, seat) => html`<i class="${seat < spots - spotsLeft && 'taken'}"></i>`,
  );
  return html`<p class="seats">
      ${seats} ${spotsLeft > 0 ? texts.spotsLeft(spotsLeft) : texts.full}
    </p>
    <a class="button" href="/moments/${id}">${texts.open}</a>
    <p class="soft">${texts.invitation}</p>`;
}

export function momentPage(moment: Shared, language: Language, site: Site) {
  const { title, description, activity, startsAt, endsAt, timeZone, town } = moment;
  const [start, end] = [toWallTime(startsAt, timeZone), toWallTime(endsAt, timeZone)];
  const over = ending(moment, language);
  const day = new Date(startsAt).toLocaleString(LOCALES[language], { dateStyle: 'full', timeZone });
  const body = html`<div class="poster ${over && 'over'}">
      ${posterSvg(activity, skyAt(start.time))}
    </div>
    <div class="moment">
      <p class="activity">${ACTIVITY_NAMES[language][activity]}</p>
      <h1 dir="auto">${title}</h1>
      <p class="fact">
        <span class="tile" aria-hidden="true">${Number(start.day.slice(-2))}</span>
        <span><strong>${day}</strong> <span class="soft">${start.time}–${end.time}</span></span>
      </p>
      <p class="fact">
        <span class="tile pin"></span>
        <span
          ><strong>${town}</strong>
          <span class="soft">${!over && TEXTS[language].place}</span></span
        >
      </p>
      ${description && html`<p class="description" dir="auto">${description}</p>`}
      ${nextStep(moment, language)}
    </div>`;
  return { language, title, head: html`${preview(moment, language, site)} ${style}`, body };
}
