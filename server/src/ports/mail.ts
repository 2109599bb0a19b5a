export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** `refused`: the address is at fault, so trying again is useless. Other failures throw. */
  send(mail: Mail): Promise<'sent' | 'refused'>;
}
