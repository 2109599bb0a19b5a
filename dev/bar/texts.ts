import { signal } from './tab-value.ts';

const en = {
  demo: 'Demo',
  hint: 'Each tab is a member, and the residents are simulated.',
  skipTwice: 'Press +3\u00a0h twice to see a profile come clear.',
  skipAgain: 'Once more: the third crossing shows a name.',
  openCrossings: 'Now open Crossings to see who it is.',
  skipped: 'It is now {time} in the demo.',
  skip5: '+5 min',
  skip60: '+1 h',
  skip180: '+3 h',
  skipTime: 'Skip time',
  putMeHere: 'Put me here',
  newMember: 'New member 30 m away',
  sendResident: 'Send a resident to my Moment',
  goOffline: 'Go offline',
  goOnline: 'Go back online',
  console: 'Moderation console',
  moved: 'You are now in the middle of the map.',
  residentSent: 'A resident has asked to join.',
  no_map: 'Open the map and drag it to where you want to be.',
  no_position: 'The demo is still finding where you start. Try again in a moment.',
  no_moment: 'Open one of your Moments first.',
  invalid: 'This demo was started with no residents. Open a new member instead.',
  not_invited: 'Residents can only find public Moments.',
  moment_full: 'This Moment is full.',
  forbidden: 'Open the link that the terminal printed: it holds the demo’s key.',
  failed: 'That did not work. The terminal may say why.',
};

export type TextName = keyof typeof en;

const fr: Record<TextName, string> = {
  demo: 'Démo',
  hint: 'Chaque onglet est un membre, et les habitants sont simulés.',
  skipTwice: 'Appuyez deux fois sur +3\u00a0h\u00a0: un profil se dévoile.',
  skipAgain: 'Encore une fois, et un prénom apparaît.',
  openCrossings: 'Ouvrez Croisements pour voir de qui il s’agit.',
  skipped: 'Il est maintenant {time} dans la démo.',
  skip5: '+5 min',
  skip60: '+1 h',
  skip180: '+3 h',
  skipTime: 'Avancer le temps',
  putMeHere: 'Me placer ici',
  newMember: 'Nouveau membre à 30 m',
  sendResident: 'Envoyer un habitant à mon Moment',
  goOffline: 'Couper le réseau',
  goOnline: 'Rétablir le réseau',
  console: 'Console de modération',
  moved: 'Vous voilà au centre de la carte.',
  residentSent: 'Un habitant a demandé à participer.',
  no_map: 'Ouvrez la carte et faites-la glisser jusqu’à l’endroit voulu.',
  no_position: 'La démo cherche encore votre point de départ. Réessayez dans un instant.',
  no_moment: 'Ouvrez d’abord l’un de vos Moments.',
  invalid: 'Cette démo a été lancée sans habitants. Ouvrez plutôt un nouveau membre.',
  not_invited: 'Les habitants ne trouvent que les Moments publics.',
  moment_full: 'Ce Moment est complet.',
  forbidden: 'Ouvrez le lien affiché dans le terminal : il contient la clé de la démo.',
  failed: 'Cela n’a pas marché. Le terminal dit peut-être pourquoi.',
};

/** The browser's, until the app has loaded and writes its own on the page. */
let spoken = navigator.languages.find((tag) => /^(en|fr)\b/.test(tag));

export const languageChanged = signal();

new MutationObserver(() => {
  spoken = document.documentElement.lang;
  void languageChanged.fire();
}).observe(document.documentElement, { attributeFilter: ['lang'] });

export const language = () => (spoken?.startsWith('fr') ? 'fr' : 'en');

export const text = (name: TextName) => ({ en, fr })[language()][name];

export const isTextName = (name: string): name is TextName => Object.hasOwn(en, name);
