import { hash, timingSafeEqual } from 'node:crypto';

const digest = (text: string) => hash('sha256', text, 'buffer');

/** Takes as long whatever was guessed, so that its timing tells nothing of the secret. */
export const isSameSecret = (shown: string, secret: string) =>
  timingSafeEqual(digest(shown), digest(secret));
