import type { FailureCode } from '#core/api-error.ts';
import type { Language } from '#core/languages.ts';

type Texts = Record<
  'title' | 'what' | 'address' | 'send' | 'confirm' | 'restart' | 'done' | 'failed',
  string
> & {
  code(address: string): string;
  errors: Partial<Record<FailureCode, string>>;
};

export const deleteTexts: Record<Language, Texts> = {
  en: {
    title: 'Delete your account',
    what: 'This erases your profile, photos, positions, crossings and Connections at once, cancels your coming Moments, and cannot be undone. Messages you sent stay with their readers, under “Deleted user”.',
    address: 'The e-mail address or phone number you sign in with',
    send: 'Send me a code',
    code: (address) => `The code we sent to ${address}`,
    confirm: 'Delete my account for good',
    restart: 'Start again',
    done: 'Done. No account remains for this address.',
    failed: 'That did not work, and nothing was deleted. Try again shortly.',
    errors: {
      invalid_email: 'This is not an e-mail address.',
      invalid_phone:
        'Type an e-mail address, or a mobile number that starts with + and its country code.',
      phone_not_offered: 'This server sends no SMS to that country.',
      wrong_code: 'This is not the code we sent.',
      code_expired: 'That code no longer works. Ask for a new one.',
      rate_limited: 'Too many tries. Wait a while and try again.',
    },
  },
  fr: {
    title: 'Supprimer votre compte',
    what: 'Votre profil, vos photos, vos positions, vos croisements et vos contacts seront effacés aussitôt, et vos prochains Moments annulés. C’est définitif. Les messages que vous avez envoyés restent chez leurs destinataires, sous le nom «\u00a0Compte supprimé\u00a0».',
    address: 'L’adresse e-mail ou le numéro qui vous sert à vous connecter',
    send: 'Recevoir un code',
    code: (address) => `Le code envoyé à ${address}`,
    confirm: 'Supprimer définitivement mon compte',
    restart: 'Recommencer',
    done: 'C’est fait. Il ne reste aucun compte à cette adresse.',
    failed: 'Cela n’a pas fonctionné et rien n’a été supprimé. Réessayez dans un instant.',
    errors: {
      invalid_email: 'Ce n’est pas une adresse e-mail.',
      invalid_phone:
        'Saisissez une adresse e-mail, ou un numéro de mobile précédé de + et de l’indicatif du pays.',
      phone_not_offered: 'Ce serveur n’envoie pas de SMS vers ce pays.',
      wrong_code: 'Ce n’est pas le code que nous avons envoyé.',
      code_expired: 'Ce code n’est plus valable. Demandez-en un nouveau.',
      rate_limited: 'Trop de tentatives. Patientez un peu avant de réessayer.',
    },
  },
};
