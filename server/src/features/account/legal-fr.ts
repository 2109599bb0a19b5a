import type { LegalTexts } from './legal-en.ts';

export const legalFr: LegalTexts = {
  contact: 'Qui gère ce service',
  terms: {
    title: 'Conditions d’utilisation',
    sections: {
      'De quoi il s’agit':
        'Proximity aide les gens d’un même quartier à devenir amis. Ce n’est ni un site de rencontres amoureuses ni un lieu de vente. Le service est gratuit : lors d’un Moment, chacun règle sa part sur place.',
      'Qui peut s’inscrire':
        'Il faut avoir 18 ans ou plus. Utilisez votre vrai prénom et des photos de vous, et n’ouvrez qu’un seul compte.',
      'Ce qui est interdit':
        'Le harcèlement, les menaces, la haine, les contenus sexuels, le spam, l’usurpation d’identité, la falsification de votre position, toute tentative de localiser ou de suivre un membre, et tout ce qui est illégal. Rien de tout cela n’est toléré.',
      'Vos contenus':
        'Vos textes et vos photos restent les vôtres. Vous autorisez ce service à les conserver et à les montrer aux autres membres, comme l’application le décrit.',
      Modération:
        'Vous pouvez bloquer ou signaler n’importe qui. La modération peut retirer une photo ou un Moment, ou suspendre un compte, et en donne le motif au membre. Pour contester, écrivez à l’adresse ci-dessous.',
      'Se rencontrer':
        'Ni l’identité ni l’âge des membres ne sont vérifiés, et ce sont eux qui organisent les Moments. Retrouvez-vous dans des lieux publics, prévenez un proche et partez quand vous le souhaitez.',
      Partir:
        'Vous pouvez supprimer votre compte à tout moment, dans les réglages ou par le lien en bas de cette page. Le service est fourni tel quel ; il peut évoluer ou s’arrêter.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    sections: {
      'Ce qui est conservé':
        'L’adresse e-mail ou le numéro qui vous sert à vous connecter, votre profil et votre date de naissance, vos photos (sans leurs métadonnées), vos croisements, contacts, Moments, messages, signalements et jetons de notification. Ces données servent à faire fonctionner le service, et à rien d’autre. Il n’y a ni publicité ni mesure d’audience.',
      'Votre position':
        'Avec votre accord, et sauf en mode Invisible, l’application envoie votre position pour détecter les croisements et les rencontres. Chaque position est effacée au bout de 24 heures, ou dès que vous passez en mode Invisible. Aucune ne figure dans les sauvegardes. Rien n’est envoyé depuis vos zones privées, qui ne quittent jamais votre appareil.',
      'Ce que voient les autres membres':
        'Jamais votre position exacte, votre date de naissance, votre adresse e-mail ou votre numéro. Un croisement montre votre initiale, votre tranche d’âge et une photo floue ; trois, votre prénom, votre photo et vos centres d’intérêt ; cinq, votre présentation. Seuls vos contacts voient tout. Le mode Ouvert montre un carré de 200 m sur la carte. Organiser ou rejoindre un Moment montre votre prénom et votre photo.',
      'Qui d’autre traite vos données':
        'Les prestataires d’hébergement, d’e-mail et de SMS de l’exploitant, et le service de notifications de votre téléphone ou de votre navigateur. Le fournisseur de la carte peut voir quelle zone vous regardez. La modération ne voit que ce qui lui est signalé. Les messages ne sont pas chiffrés de bout en bout : l’exploitant a donc la possibilité de les lire.',
      'Vos droits':
        'Dans les réglages, vous pouvez consulter vos données, les corriger, les télécharger et supprimer votre compte. La suppression est immédiate, à trois exceptions près : vos messages restent sous le nom « Compte supprimé », les pièces d’un signalement en cours restent jusqu’à la décision, et une adresse signalée ou suspendue est retenue sous la forme d’un code illisible. Les anciennes sauvegardes subsistent jusqu’à ce que l’exploitant les détruise. Vous pouvez aussi saisir votre autorité de protection des données.',
    },
  },
  'child-safety': {
    title: 'Protection des mineurs',
    sections: {
      'Réservé aux adultes':
        'Proximity s’adresse aux personnes de 18 ans ou plus. L’inscription est refusée en dessous de cet âge, et tout compte qui se révèle appartenir à un mineur est suspendu.',
      'Ce qui est interdit':
        'Toute forme d’abus ou d’exploitation sexuels d’enfants, y compris le pédopiégeage, la sexualisation d’un mineur, et le partage ou la demande de contenus pédocriminels.',
      'Comment signaler':
        'Ouvrez le profil, le message ou le Moment, choisissez « Signaler », puis « Danger possible ». Ces signalements passent en tête de la file de modération. Vous pouvez aussi écrire à l’adresse ci-dessous. Si un enfant est en danger immédiat, appelez d’abord les secours.',
      'Et ensuite':
        'La modération retire le contenu et suspend le compte. L’exploitant signale tout contenu pédocriminel à l’autorité compétente, comme la loi l’exige.',
    },
  },
};
