import type { Language } from '#core/languages.ts';

const en = {
  spotsLeft: (count: number) => `${count} ${count > 1 ? 'spots' : 'spot'} left`,
  full: 'Full',
  place: 'Sign in to see the place',
  invitation: 'Free to join. For company, not dating.',
  open: 'See this Moment',
  ended: 'This Moment has ended.',
  cancelled: 'This Moment was cancelled.',
  missing: 'This Moment is not here',
  why: 'It may be over, or by invitation only.',
  others: 'See what else is on nearby',
};

export const TEXTS: Record<Language, typeof en> = {
  en,
  fr: {
    spotsLeft: (count) => `${count}\u00a0${count > 1 ? 'places libres' : 'place libre'}`,
    full: 'Complet',
    place: 'Connectez-vous pour voir le lieu',
    invitation: 'C’est gratuit, et c’est pour se faire des amis.',
    open: 'Voir ce Moment',
    ended: 'Ce Moment est terminé.',
    cancelled: 'Ce Moment a été annulé.',
    missing: 'Ce Moment est introuvable',
    why: 'Il est peut-être terminé, ou sur invitation.',
    others: 'Voir les autres Moments',
  },
};
