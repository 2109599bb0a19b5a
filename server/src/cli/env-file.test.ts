import { readSettings } from '#server/settings.ts';
import { parseEnvFile } from './env-file.ts';

const read = (text, encoding = 'utf8') => readSettings(parseEnvFile(Buffer.from(text, encoding)));

test.each([
  ['plainly', 'PORT=8080\nTOWN_NAME=Genève 5\n'],
  ['by Notepad', '\uFEFFPORT=8080\r\nTOWN_NAME=Genève 5'],
  ['for a shell', 'export PORT=8080\nexport TOWN_NAME="Genève 5"'],
  ['with spaces and comments', "# Ours\n\n  PORT = 8080 # web\nTOWN_NAME= 'Genève 5' \nSMTP_URL="],
])('a file written %s gives the same settings', (_how, text) => {
  expect(read(text)).toEqual({ ...read(''), PORT: 8080, TOWN_NAME: 'Genève 5' });
});

test('a # inside quotes is kept', () => {
  expect(read('TOWN_NAME="Club#5"').TOWN_NAME).toBe('Club#5');
});

test.each([
  ['PORT: 8080', 'must look like NAME=value'],
  ['port=8080', 'must spell PORT in capitals'],
  ['TOWN_NAME=Club#5', 'has a # in its value'],
  ['TOWN_NAME="Nantes', 'must end where its quote closes'],
  ['MAIL_FROM="Our Town" <town@example.org>', 'must end where its quote closes'],
  ['TOWN_NAME=“Nantes”', 'has curly quotes'],
])('%s is refused by its line', (line, why) => {
  expect(() => read(`# Ours\n${line}`)).toThrow(`Line 2 of .env ${why}`);
});

test.each(['latin1', 'utf16le'])('a file saved as %s is refused, not misread', (encoding) => {
  expect(() => read('TOWN_NAME=Genève', encoding)).toThrow('Save the file as UTF-8');
});
