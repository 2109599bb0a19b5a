import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  title: 'Compte et données',
  address: 'Votre identifiant',
  addressHint: 'Aucun autre membre ne le voit.',
  export: {
    title: 'Vos données',
    what: 'Une archive zip avec votre profil, vos photos, vos positions, vos croisements, vos Moments et vos messages.',
    action: 'Tout télécharger',
  },
  delete: {
    title: 'Quitter Proximity',
    what: 'Votre profil, vos photos, vos positions, vos croisements et vos contacts sont effacés aussitôt, et vos prochains Moments annulés. Vos messages restent sous le nom «\u00a0Compte supprimé\u00a0». C’est définitif.',
    action: 'Supprimer mon compte',
    question: 'Supprimer votre compte\u00a0?',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte est supprimé',
  },
  signIns: {
    title: 'Appareils connectés',
    how: 'Ces appareils ont accès à votre compte. Retirez ceux que vous ne reconnaissez pas.',
    devices: {
      ios: 'iPhone ou iPad',
      android: 'Android',
      web: 'Navigateur web',
      other: 'Autre programme',
    },
    since: 'Depuis le {{date}}',
    current: 'Cet appareil',
    lastUsed: 'Dernière utilisation\u00a0: {{day}}',
    end: 'Retirer',
    endTitle: 'Retirer cet appareil\u00a0?',
    endWhat: 'Il sera déconnecté aussitôt et ne recevra plus de notifications.',
  },
  privacy: {
    title: 'Ce que les autres voient',
    as: 'Votre profil selon le nombre de croisements',
    connection: 'En contact',
    map: 'Sur la carte',
    dot: 'Voici votre point. Il indique un carré de 200\u00a0m, pas l’endroit où vous êtes.',
    noDot: 'Vous n’avez pas de point en ce moment. Il n’apparaît qu’en mode Ouvert.',
    held: 'Ce que le serveur conserve',
    pings_one: '{{count}} position',
    pings_other: '{{count}} positions',
    oldest: 'La plus ancienne\u00a0: {{time}}',
    pingsKept:
      'Chacune est effacée après 24\u00a0heures, ou dès que vous passez en mode Invisible. Aucun membre ne les voit.',
    birthDate: 'Date de naissance\u00a0: {{date}}',
    neverShown: 'Ce qu’aucun autre membre ne voit',
    all: 'Tout télécharger ou tout supprimer',
  },
};
