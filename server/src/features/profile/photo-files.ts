import { refusal } from '#core/contract/errors.ts';
import type { Context } from '#server/context.ts';
import type { Download } from '#server/http/handler.ts';

export const photoFile = (id: string, size: 'small' | 'large' = 'large') =>
  size === 'small' ? `${id}-small.jpg` : `${id}.jpg`;

export const filesOfPhoto = ({ id, blurredId }: { id: string; blurredId: string }) => ({
  large: photoFile(id),
  small: photoFile(id, 'small'),
  blurred: photoFile(blurredId),
});

/** For a route that has already passed the gate. */
export async function readPhoto(
  ctx: Context,
  id: string,
  size?: 'small' | 'large',
): Promise<Download> {
  const content = await ctx.photos.get(photoFile(id, size));
  if (!content) throw refusal('not_found');
  return { content };
}
