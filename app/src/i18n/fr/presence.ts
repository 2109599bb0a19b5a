import type { presence as english } from '../en/presence';
import type { Translation } from '../translation';

export const presence: Translation<typeof english> = {
  title: 'Localisation',
  visibility: 'Visibilité',
  modes: { invisible: 'Invisible', discreet: 'Discret', open: 'Ouvert' },
  whoSees: {
    invisible: 'On ne vous voit pas, rien n’est enregistré.',
    discreet: 'Seules les personnes croisées vous voient.',
    open: 'Tout membre vous voit sur la carte, à 200\u00a0m près.',
  },
  openUntil: 'Tout membre vous voit sur la carte, à 200\u00a0m près, jusqu’à {{time}}.',
  length: {
    title: 'Durée du mode Ouvert',
    for: 'Pendant {{duration}}',
    lasting: 'Jusqu’à ce que je l’arrête',
  },
  why: {
    unasked: 'Découvrez qui vous croisez et ce qui se passe près de vous.',
    denied: 'Localisation refusée\u00a0: aucun croisement n’est enregistré.',
    deniedInBrowser:
      'Sans localisation, pas de croisements. Autorisez-la dans les réglages du navigateur.',
    off: 'La localisation de ce téléphone est désactivée. Activez-la pour savoir qui vous croisez.',
    approximate: 'Votre position est approximative. Les croisements demandent la position exacte.',
    invisible: 'Vous êtes en mode Invisible\u00a0: aucun croisement n’est enregistré.',
    homeNotAsked:
      'Avant que cet appareil enregistre des croisements, indiquez votre domicile pour qu’il reste privé.',
    lost: 'Cet appareil ne trouve pas sa position\u00a0: rien n’est enregistré pour l’instant.',
    inaccurate:
      'Votre position est trop imprécise pour les croisements. Essayez d’activer le Wi-Fi.',
    privateZone: 'Zone privée\u00a0: rien n’est enregistré ici',
    onlyWhileOpen: 'Pas de croisements si l’appli est fermée',
  },
  notRecording: 'Aucun croisement n’est enregistré',
  allow: 'Autoriser la localisation',
  notNow: 'Plus tard',
  skipHome: 'Continuer sans l’indiquer',
  openSettings: 'Ouvrir les réglages',
  setUp: 'Configurer',
  goDiscreet: 'Passer en Discret',
  whileOpen: {
    title: 'Découvrez qui vous croisez',
    text: 'Proximity utilise votre position pour montrer ce qui se passe autour de vous et compter les fois où vous croisez quelqu’un.',
    exact: 'Aucun membre ne voit jamais votre position exacte.',
    home: 'Indiquez votre domicile\u00a0: rien n’y sera enregistré.',
    kept: 'Les positions sont effacées après 24\u00a0heures.',
  },
  newZone: {
    map: 'Lieu à garder privé',
    waiting: 'Recherche de votre position…',
    home: {
      title: 'Où habitez-vous\u00a0?',
      text: 'Déplacez la carte pour mettre le repère chez vous. Rien n’est enregistré dans la zone colorée, et elle reste sur cet appareil.',
      accept: 'C’est chez moi',
    },
    chosen: {
      title: 'Garder un lieu privé',
      text: 'Déplacez la carte pour mettre le repère sur le lieu. Rien n’est enregistré dans la zone colorée.',
      accept: 'Garder ce lieu privé',
    },
  },
  disclosure: {
    title: 'Même le téléphone en poche',
    text: 'Proximity recueille votre position pour enregistrer des croisements, même quand l’appli est fermée ou inutilisée. Choisissez «\u00a0Toujours\u00a0» à l’écran suivant.',
    zones: 'Rien n’est envoyé depuis vos zones privées.',
    night: 'Pause de 23:00 à 06:00, sauf si vous changez ce réglage.',
    stop: 'Le mode Invisible arrête tout aussitôt.',
    accept: 'Accepter et continuer',
    decline: 'Seulement quand l’appli est ouverte',
  },
  service: {
    title: 'Croisements activés',
    body: 'Rien n’est envoyé depuis vos zones privées. Passez en Invisible pour arrêter.',
  },
  zones: {
    title: 'Zones privées',
    hint: 'Rien n’y est enregistré. Elles restent sur cet appareil, verrouillées quand vous vous déconnectez.',
    kinds: { home: 'Domicile', chosen: 'Lieu privé', nights: 'Là où vous avez passé deux nuits' },
    here: 'Vous y êtes',
    away: 'À {{km, number}}\u00a0km',
    addHome: 'Indiquer votre domicile',
    add: 'Ajouter un lieu privé',
    remove: 'Supprimer\u00a0: {{name}}',
    removeTitle: 'Supprimer cette zone privée\u00a0?',
    removeText: 'Des croisements y seront de nouveau enregistrés.',
    removeConfirm: 'Supprimer la zone',
  },
  background: {
    title: 'Quand l’appli est fermée',
    record: 'Enregistrer les croisements en arrière-plan',
    nightPause: 'Pause la nuit',
    from: 'Début de la pause',
    to: 'Fin de la pause',
    unsupported: 'Un navigateur n’enregistre des croisements que lorsque Proximity est à l’écran.',
  },
  sent: {
    title: 'Ce qui est envoyé',
    text: 'Votre position est envoyée au serveur de votre ville, qui l’efface après 24\u00a0heures. Les autres membres ne voient que le jour et le type de lieu d’un croisement, et un carré de 200\u00a0m en mode Ouvert.',
  },
  simulated:
    'Dans la démo, votre position est simulée\u00a0: ni autorisation, ni zones privées. Déplacez-la depuis la barre de démo.',
};
