export interface TextPart {
  text: string;
  url?: string;
}

/**
 * Only web addresses, and only those that go where they seem to: a host in plain letters, with no
 * `name@` before it, and no invisible character that could reorder what is shown.
 */
const ADDRESS =
  /(?<![\w@./-])(?:https?:\/\/|www\.)[a-z\d.:-]+(?:[/?#][^\s<>"«»\u200b-\u200f\u202a-\u202e\u2066-\u2069]*)?/gi;
const GOES_ON = /^[@\w\u00c0-\u1fff]/;
const REORDERING = /[\u202d\u202e]/;
const PUNCTUATION = `.,;:!?…'’”]`;

const count = (text: string, character: string) => text.split(character).length - 1;

/** A closing bracket belongs to the address only if it also opened there. */
function withoutPunctuation(address: string) {
  let unopened = count(address, ')') - count(address, '(');
  let end = address.length;
  const isProse = (last: string) => PUNCTUATION.includes(last) || (last === ')' && unopened-- > 0);
  while (isProse(address.charAt(end - 1))) end--;
  return address.slice(0, end);
}

/** Cuts a message into plain text and links. Joined, the parts' texts are the message. */
export function splitLinks(message: string): TextPart[] {
  if (REORDERING.test(message)) return [{ text: message }];
  const parts: TextPart[] = [];
  let done = 0;
  for (const { 0: found, index } of message.matchAll(ADDRESS)) {
    const text = withoutPunctuation(found);
    if (!text.includes('.') || GOES_ON.test(message.slice(index + found.length))) continue;
    const url = /^www/i.test(text)
      ? `https://${text}`
      : text.replace(/^\w+/, (s) => s.toLowerCase());
    parts.push({ text: message.slice(done, index) }, { text, url });
    done = index + text.length;
  }
  return [...parts, { text: message.slice(done) }].filter(({ text }) => text);
}
