import type { Language } from '#core/languages.ts';
import type { ReportReason } from '#core/moderation/reports.ts';

type Letter = Record<'subject' | 'text', string>;

interface Texts {
  /** Holds nothing of the report but its reason: mail is read on lock screens and kept for ever. */
  newReport(reason: ReportReason, link: string): Letter;
  suspended(reason: string, contact: string | undefined, deleteLink: string): Letter;
  reinstated(reason: string): Letter;
}

const REASONS: Record<ReportReason, Record<Language, string>> = {
  unsafe: { en: 'someone may be unsafe', fr: 'une personne est peut-être en danger' },
  harassment: { en: 'harassment', fr: 'harcèlement' },
  fake: { en: 'fake profile', fr: 'faux profil' },
  other: { en: 'other reason', fr: 'autre motif' },
};

const paragraphs = (...all: (string | undefined)[]) => all.filter(Boolean).join('\n\n');

export const texts: Record<Language, Texts> = {
  en: {
    newReport: (reason, link) => ({
      subject: `New report: ${REASONS[reason].en}`,
      text: `A report is waiting in the moderation console.\n\n${link}`,
    }),
    suspended: (reason, contact, deleteLink) => ({
      subject: 'Your Proximity account is suspended',
      text: paragraphs(
        `A moderator has suspended your Proximity account. The reason: ${reason}`,
        contact &&
          `To appeal, write to ${contact}, and say which address or number you sign in with.`,
        `You can still delete your account: ${deleteLink}`,
      ),
    }),
    reinstated: (reason) => ({
      subject: 'Your Proximity account is open again',
      text: `A moderator has lifted your suspension, and you can sign in again. The reason: ${reason}`,
    }),
  },
  fr: {
    newReport: (reason, link) => ({
      subject: `Nouveau signalement\u00a0: ${REASONS[reason].fr}`,
      text: `Un signalement vous attend dans la console de modération.\n\n${link}`,
    }),
    suspended: (reason, contact, deleteLink) => ({
      subject: 'Votre compte Proximity est suspendu',
      text: paragraphs(
        `La modération a suspendu votre compte Proximity. Motif\u00a0: ${reason}`,
        contact &&
          `Pour contester, écrivez à ${contact} en indiquant l’adresse ou le numéro de votre compte.`,
        `Vous pouvez toujours supprimer votre compte\u00a0: ${deleteLink}`,
      ),
    }),
    reinstated: (reason) => ({
      subject: 'Votre compte Proximity est rétabli',
      text: `La modération a levé votre suspension\u00a0: vous pouvez vous reconnecter. Motif\u00a0: ${reason}`,
    }),
  },
};
