export interface Sms {
  /** E.164. */
  to: string;
  text: string;
}

export interface SmsSender {
  /** `refused`: the number is at fault, so trying again is useless. Other failures throw. */
  send(sms: Sms): Promise<'sent' | 'refused'>;
}
