interface LegalPage {
  title: string;
  /** One or several paragraphs under each heading. */
  sections: Record<string, string | string[]>;
}

export type LegalTexts = Record<'terms' | 'privacy' | 'child-safety', LegalPage> & {
  contact: string;
};

export const legalEn: LegalTexts = {
  contact: 'Who runs this service',
  terms: {
    title: 'Terms of use',
    sections: {
      'What this is':
        'Proximity helps people who live near each other to become friends. It is not for dating or for selling. It is free: at a Moment, everyone pays the venue themselves.',
      'Who may join':
        'You must be 18 or older. Use your own first name and photos of yourself, and keep one account.',
      'What is not allowed':
        'Harassment, threats, hate, sexual content, spam, pretending to be someone else, faking your position, trying to locate or follow a member, and anything illegal. There is no tolerance for any of these.',
      'Your content':
        'What you write and upload stays yours. You let this service store it and show it to other members as the app describes.',
      Moderation:
        'You can block or report anyone. A moderator may remove a photo or a Moment, or suspend an account, and tells the member why. To appeal, write to the address below.',
      'Meeting people':
        'Nobody’s identity or age is checked, and Moments are organised by members. Meet in public places, tell a friend where you are going, and leave whenever you like.',
      Leaving:
        'You can delete your account at any time, in Settings or from the link at the foot of this page. The service comes as it is, and may change or stop.',
    },
  },
  privacy: {
    title: 'Privacy',
    sections: {
      'What is stored':
        'The e-mail address or phone number you sign in with, your profile and birth date, your photos (with their metadata removed), crossings, Connections, Moments, messages and whom you shared each chat with, reports and notification tokens. They are used to run the service and for nothing else. There are no adverts and no analytics.',
      'Your position': [
        'With your permission, and unless you are Invisible, the app sends your position to find crossings and meetups. Each position is erased after 24 hours, or at once when you go Invisible. None is backed up.',
        'Nothing is sent from your private zones, which never leave your device.',
      ],
      'What other members see': [
        'Never your exact position, birth date, e-mail address or phone number.',
        'One crossing shows your initial, age band and a blurred photo; three show your first name, photo and interests; five show your bio. Only a Connection sees everything.',
        'Open shows a square of 200 m on the map. Hosting or joining a Moment shows your first name and photo.',
      ],
      'Who else handles your data': [
        'The operator’s hosting, mail and SMS providers, and the push service of your phone or browser. The map’s provider may see which area you look at.',
        'Moderators see what is reported to them: a profile, a Moment, or a message with the ten before it, whoever wrote those. Given an exact address or link, they can also find an account and see its initial and the reports about it. Each such search is logged.',
        'Messages are not encrypted end to end, so the operator is able to read them.',
      ],
      'Your rights': [
        'In Settings you can see what is held, correct it, download it and delete your account.',
        'Deletion is immediate, but for three things: messages you sent stay under “Deleted user”, the evidence of an open report stays until it is decided, and a reported or suspended address is remembered as a code that cannot be read back. Older backups last until the operator discards them.',
        'You may also complain to your data protection authority.',
      ],
    },
  },
  'child-safety': {
    title: 'Child safety standards',
    sections: {
      'Adults only':
        'Proximity is for people aged 18 or older. Sign-up refuses a younger birth date, and an account found to belong to a minor is suspended.',
      'What is forbidden':
        'Any sexual abuse or exploitation of children, including grooming, sexualising a minor, and sharing or asking for child sexual abuse material.',
      'How to report': [
        'Open the profile, chat or Moment, or “Report someone” in Settings. Choose “Report”, then “Someone may be unsafe”. Those reports go to the top of the moderators’ queue. You can also write to the address below.',
        'If a child is in immediate danger, call the emergency services first.',
      ],
      'What happens then':
        'Moderators remove the content and suspend the account. The operator reports child sexual abuse material to the competent authority, as the law requires.',
    },
  },
};
