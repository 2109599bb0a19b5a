import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { refusal } from '#core/contract/errors.ts';
import { ACTIVITIES, type Activity } from '#core/moments/activities.ts';
import { POSTER_VIEWS, posterOf, SKIES, type Sky } from '#core/moments/poster/poster.ts';
import { sharePath } from '#core/moments/nearby.ts';
import { html } from '#server/http/html.ts';

/** What messengers ask of a large preview, in pixels. */
export const PREVIEW = { width: 1200, height: 630 };

export const posterPath = (activity: string, sky: string) =>
  sharePath(`posters/${activity}/${sky}.png`);

export function posterSvg(activity: Activity, sky: Sky) {
  const paths = posterOf(activity, sky).map(
    ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
      html`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}" />`,
  );
  return html`<svg
    xmlns="http://www.w3.org/2000/svg"
    aria-hidden="true"
    width="${PREVIEW.width}"
    height="${PREVIEW.height}"
    viewBox="${POSTER_VIEWS.wide}"
    preserveAspectRatio="xMidYMid slice"
    stroke-linecap="round"
    stroke-linejoin="round"
  >
    ${paths}
  </svg>`;
}

async function render(activity: Activity, sky: Sky) {
  const { default: sharp } = await import('sharp');
  return sharp(Buffer.from(posterSvg(activity, sky).markup))
    .png()
    .toBuffer();
}

const poster = z.object({ activity: z.enum(ACTIVITIES), sky: z.enum(SKIES) });

/** The pictures of link previews. They hold nothing of any Moment, and each is drawn once. */
export function mountPosters(app: FastifyInstance) {
  const drawn = new Map<string, Promise<Buffer>>();
  app.get(posterPath(':activity', ':sky'), async (request, reply) => {
    const { data } = poster.safeParse(request.params);
    if (!data) throw refusal('not_found');
    const path = posterPath(data.activity, data.sky);
    if (!drawn.has(path)) drawn.set(path, render(data.activity, data.sky));
    const png = await drawn.get(path);
    return reply
      .type('image/png')
      .header('cache-control', 'public, max-age=604800')
      .header('cross-origin-resource-policy', 'cross-origin')
      .send(png);
  });
}
