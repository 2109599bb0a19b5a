import type { LegalTexts } from './legal-en.ts';

export const legalFr: LegalTexts = {
  contact: 'Qui gère ce service',
  terms: {
    title: 'Conditions d’utilisation',
    sections: {
      'De quoi il s’agit':
        'Proximity aide les gens d’un même quartier à devenir amis. Ce n’est ni un site de rencontres amoureuses ni un lieu de vente. Le service est gratuit\u00a0: lors d’un Moment, chacun règle sa part sur place.',
      'Qui peut s’inscrire':
        'Il faut avoir 18\u00a0ans ou plus. Utilisez votre vrai prénom et des photos de vous, et n’ouvrez qu’un seul compte.',
      'Ce qui est interdit':
        'Le harcèlement, les menaces, la haine, les contenus sexuels, le spam, l’usurpation d’identité, la falsification de votre position, toute tentative de localiser ou de suivre un membre, et tout ce qui est illégal. Rien de tout cela n’est toléré.',
      'Vos contenus':
        'Vos textes et vos photos restent les vôtres. Vous autorisez ce service à les conserver et à les montrer aux autres membres, comme l’application le décrit.',
      Modération:
        'Vous pouvez bloquer ou signaler n’importe qui. La modération peut retirer une photo ou un Moment, ou suspendre un compte, et en donne le motif au membre. Pour contester, écrivez à l’adresse ci-dessous.',
      'Se rencontrer':
        'Ni l’identité ni l’âge des membres ne sont vérifiés, et ce sont eux qui organisent les Moments. Retrouvez-vous dans des lieux publics, prévenez un proche et partez quand vous le souhaitez.',
      'Quitter le service':
        'Vous pouvez supprimer votre compte à tout moment, dans les réglages ou par le lien en bas de cette page. Le service est fourni tel quel\u00a0; il peut évoluer ou s’arrêter.',
    },
  },
  privacy: {
    title: 'Confidentialité',
    sections: {
      'Ce qui est conservé':
        'L’adresse e-mail ou le numéro qui vous sert à vous connecter, votre profil et votre date de naissance, vos photos (sans leurs métadonnées), vos croisements, contacts, Moments, messages, signalements et jetons de notification, ainsi que les personnes avec qui vous avez partagé chaque discussion. Ces données servent à faire fonctionner le service, et à rien d’autre. Il n’y a ni publicité ni mesure d’audience.',
      'Votre position': [
        'Avec votre accord, et sauf en mode Invisible, l’application envoie votre position pour détecter les croisements et les rencontres. Chaque position est effacée au bout de 24\u00a0heures, ou dès que vous passez en mode Invisible. Aucune ne figure dans les sauvegardes.',
        'Rien n’est envoyé depuis vos zones privées, qui ne quittent jamais votre appareil.',
      ],
      'Ce que voient les autres membres': [
        'Jamais votre position exacte, votre date de naissance, votre adresse e-mail ou votre numéro.',
        'Un croisement montre votre initiale, votre tranche d’âge et une photo floue\u00a0; trois, votre prénom, votre photo et vos centres d’intérêt\u00a0; cinq, votre présentation. Seuls vos contacts voient tout.',
        'Le mode Ouvert montre un carré de 200\u00a0m sur la carte. Organiser ou rejoindre un Moment montre votre prénom et votre photo.',
      ],
      'Qui d’autre traite vos données': [
        'Les prestataires d’hébergement, d’e-mail et de SMS de l’exploitant, et le service de notifications de votre téléphone ou de votre navigateur. Le fournisseur de la carte peut voir quelle zone vous regardez.',
        'La modération voit ce qui lui est signalé\u00a0: un profil, un Moment, ou un message et les dix précédents, quels qu’en soient les auteurs. À partir d’une adresse exacte ou d’un lien, elle peut aussi retrouver un compte et voir son initiale et les signalements qui le visent. Chaque recherche est consignée.',
        'Les messages ne sont pas chiffrés de bout en bout\u00a0: l’exploitant a donc la possibilité de les lire.',
      ],
      'Vos droits': [
        'Dans les réglages, vous pouvez consulter vos données, les corriger, les télécharger et supprimer votre compte.',
        'La suppression est immédiate, à trois exceptions près\u00a0: vos messages restent sous le nom «\u00a0Compte supprimé\u00a0», les pièces d’un signalement en cours restent jusqu’à la décision, et une adresse signalée ou suspendue est retenue sous la forme d’un code illisible. Les anciennes sauvegardes subsistent jusqu’à ce que l’exploitant les détruise.',
        'Vous pouvez aussi saisir votre autorité de protection des données.',
      ],
    },
  },
  'child-safety': {
    title: 'Protection des mineurs',
    sections: {
      'Réservé aux adultes':
        'Proximity s’adresse aux personnes de 18\u00a0ans ou plus. L’inscription est refusée en dessous de cet âge, et tout compte qui se révèle appartenir à un mineur est suspendu.',
      'Ce qui est interdit':
        'Toute forme d’abus ou d’exploitation sexuels d’enfants, y compris le pédopiégeage, la sexualisation d’un mineur, et le partage ou la demande de contenus pédocriminels.',
      'Comment signaler': [
        'Ouvrez le profil, la discussion ou le Moment, ou «\u00a0Signaler quelqu’un\u00a0» dans les réglages. Choisissez «\u00a0Signaler\u00a0», puis «\u00a0Danger possible\u00a0». Ces signalements passent en tête de la file de modération. Vous pouvez aussi écrire à l’adresse ci-dessous.',
        'Si un enfant est en danger immédiat, appelez d’abord les secours.',
      ],
      'Et ensuite':
        'La modération retire le contenu et suspend le compte. L’exploitant signale tout contenu pédocriminel à l’autorité compétente, comme la loi l’exige.',
    },
  },
};
