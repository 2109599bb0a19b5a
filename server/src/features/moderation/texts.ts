import type { Language } from '#core/languages.ts';
import type { ReportReason } from '#core/moderation/reports.ts';

type Letter = Record<'subject' | 'text', string>;

interface Texts {
  /** Holds nothing of the report but its reason: mail is read on lock screens and kept for ever. */
  newReport(reason: ReportReason, link: string): Letter;
  suspended(reason: string, contact: string | undefined): Letter;
  reinstated(reason: string): Letter;
}

const REASONS: Record<ReportReason, Record<Language, string>> = {
  unsafe: { en: 'someone may be unsafe', fr: 'une personne est peut-être en danger' },
  harassment: { en: 'harassment', fr: 'harcèlement' },
  fake: { en: 'fake profile', fr: 'faux profil' },
  other: { en: 'other reason', fr: 'autre motif' },
};

export const texts: Record<Language, Texts> = {
  en: {
    newReport: (reason, link) => ({
      subject: `New report: ${REASONS[reason].en}`,
      text: `A report is waiting in the moderation console.\n\n${link}`,
    }),
    suspended: (reason, contact) => ({
      subject: 'Your Proximity account is suspended',
      text: `A moderator has suspended your Proximity account. The reason: ${reason}${contact ? `\n\nTo appeal, write to ${contact}.` : ''}`,
    }),
    reinstated: (reason) => ({
      subject: 'Your Proximity account is open again',
      text: `A moderator has lifted your suspension, and you can sign in again. The reason: ${reason}`,
    }),
  },
  fr: {
    newReport: (reason, link) => ({
      subject: `Nouveau signalement : ${REASONS[reason].fr}`,
      text: `Un signalement vous attend dans la console de modération.\n\n${link}`,
    }),
    suspended: (reason, contact) => ({
      subject: 'Votre compte Proximity est suspendu',
      text: `La modération a suspendu votre compte Proximity. Motif : ${reason}${contact ? `\n\nPour contester, écrivez à ${contact}.` : ''}`,
    }),
    reinstated: (reason) => ({
      subject: 'Votre compte Proximity est rétabli',
      text: `La modération a levé votre suspension : vous pouvez vous reconnecter. Motif : ${reason}`,
    }),
  },
};
