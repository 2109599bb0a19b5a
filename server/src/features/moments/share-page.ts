import type { FastifyInstance, FastifyRequest } from 'fastify';
import { byId } from '#core/contract/fields.ts';
import type { Language } from '#core/languages.ts';
import { ACTIVITY_NAMES } from '#core/moments/activities.ts';
import { momentState } from '#core/moments/lifecycle.ts';
import { sharePath } from '#core/moments/nearby.ts';
import { snap } from '#core/presence/grid.ts';
import type { Context } from '#server/context.ts';
import { citiesOf } from '#server/features/places/cities/held.ts';
import { searchCities } from '#server/features/places/cities/search.ts';
import { html } from '#server/http/html.ts';
import { pageLanguage, sendPage } from '#server/http/page.ts';
import type { MomentRow } from './tables.ts';
import { momentVisibleTo } from './visible.ts';

const TEXTS = {
  en: {
    locale: 'en-GB',
    invitation:
      'Sign in to see the place, see who is coming and take a spot. It is free, and for company, not dating.',
    open: 'See this Moment',
    ended: 'This Moment has ended.',
    cancelled: 'This Moment was cancelled.',
    missing: 'This Moment is not here',
    why: 'It may be over, or by invitation only.',
    others: 'See what else is on nearby',
  },
  fr: {
    locale: 'fr-FR',
    invitation:
      'Connectez-vous pour voir le lieu, savoir qui vient et prendre une place. C’est gratuit, et c’est pour se faire des amis.',
    open: 'Voir ce Moment',
    ended: 'Ce Moment est terminé.',
    cancelled: 'Ce Moment a été annulé.',
    missing: 'Ce Moment est introuvable',
    why: 'Il est peut-être terminé, ou sur invitation.',
    others: 'Voir les autres Moments à proximité',
  },
} satisfies Record<Language, object>;

/** No member has this key, so the page shows only what any member could find. */
const NOBODY = 0;

export const originOf = ({ settings }: Context, { protocol, host }: FastifyRequest) =>
  URL.parse(settings.PUBLIC_URL ?? `${protocol}://${host}`)?.origin ?? '';

function missingPage(language: Language) {
  const { missing, why, others } = TEXTS[language];
  const body = html`<h1>${missing}</h1>
    <p>${why}</p>
    <a class="button" href="/moments">${others}</a>`;
  return { language, title: missing, body };
}

/** Names the activity, title, time and town: no person, no place and no position. */
async function momentPage(ctx: Context, moment: MomentRow, language: Language, origin: string) {
  const { id, title, timeZone } = moment;
  const texts = TEXTS[language];
  const activity = ACTIVITY_NAMES[language][moment.activity];
  const when = new Date(moment.startsAt).toLocaleString(texts.locale, {
    dateStyle: 'full',
    timeStyle: 'short',
    timeZone,
  });
  const [town] = searchCities(await citiesOf(ctx), '', snap(moment));
  const state = momentState(moment, moment.spots, ctx.clock.now());
  const over = (state === 'ended' || state === 'cancelled') && texts[state];

  const preview = {
    type: 'website',
    site_name: ctx.settings.TOWN_NAME,
    locale: texts.locale.replace('-', '_'),
    title,
    description: [over, activity, when, town?.name].filter(Boolean).join(' · '),
    url: `${origin}${sharePath(id)}?lang=${language}`,
    image: `${origin}/icons/512.png`,
  };
  const head = html`<meta name="robots" content="noindex" />
    <meta name="twitter:card" content="summary" />
    ${Object.entries(preview).map(([name, value]) => html`<meta property="og:${name}" content="${value}" />`)}`;
  const body = html`<span class="tag">${activity}</span>
    <h1 dir="auto">${title}</h1>
    <p><strong>${when}</strong><br />${town?.name}</p>
    <p class="soft">${over || texts.invitation}</p>
    <a class="button" href="/moments${over ? '' : `/${id}`}"
      >${over ? texts.others : texts.open}</a
    >`;
  return { language, title, head, body };
}

export function mountSharePage(app: FastifyInstance, ctx: Context) {
  app.get(sharePath(':id'), async (request, reply) => {
    const language = pageLanguage(request);
    const moment = await ctx.db.read
      .selectFrom('moments')
      .selectAll()
      .where('id', '=', byId.safeParse(request.params).data?.id ?? '')
      .where(momentVisibleTo(NOBODY, ctx.clock.now()))
      .executeTakeFirst();
    if (!moment) return sendPage(ctx, reply.code(404), missingPage(language));
    return sendPage(ctx, reply, await momentPage(ctx, moment, language, originOf(ctx, request)));
  });
}
