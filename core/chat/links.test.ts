import * as fc from 'fast-check';
import { splitLinks } from './links.ts';

const urlsIn = (message) => splitLinks(message).flatMap(({ url }) => url ?? []);

test.each([
  ['Menu: https://example.org/menu?day=2#top.', 'https://example.org/menu?day=2#top'],
  ['(see www.example.org)', 'https://www.example.org'],
  ['Https://example.org/wiki/Café_(lieu), non ?', 'https://example.org/wiki/Café_(lieu)'],
  ['« http://example.org:8080/a »', 'http://example.org:8080/a'],
])('the link in "%s" leaves the sentence around it out', (message, url) => {
  expect(urlsIn(message)).toEqual([url]);
});

test.each([
  'javascript:alert(1)',
  'proximity://settings/account',
  'https://bank.example@evil.example',
  'https://www.exаmple.org',
  '\u202ehttps://evil.example/gro.knab',
  'ann@www.example.org',
  'awww. https://...',
])('"%s" holds no link', (message) => {
  expect(urlsIn(message)).toEqual([]);
});

test('splitting loses no text, and links only to the web', async () => {
  const piece = fc.oneof(fc.constantFrom('https://', 'www.', 'a.b', '/', ')', ' '), fc.string());
  await fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const message = pieces.join('');
      expect(splitLinks(message).reduce((all, { text }) => all + text, '')).toBe(message);
      for (const url of urlsIn(message)) expect(url).toMatch(/^https?:\/\//);
    }),
    { seed: 1, numRuns: 500 },
  );
});
