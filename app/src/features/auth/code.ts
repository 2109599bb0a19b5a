import { LIMITS } from '#core/limits.ts';

const { digits } = LIMITS.code;
const WHOLE_CODE = new RegExp(`\\d(?:[\\s-]?\\d){${digits - 1}}`);

/** The code in what was typed or pasted, be it "1234 5678" or the whole message. */
export const codeIn = (text: string) =>
  (WHOLE_CODE.exec(text)?.[0] ?? text).replace(/\D/g, '').slice(0, digits);
