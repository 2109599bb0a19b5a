import { codeIn } from './code';

test.each([
  ['123', '123'],
  [' 1234 5678\n', '12345678'],
  ['1234-5678', '12345678'],
  ['Valid for 10 minutes: 01234567 is your code.', '01234567'],
  ['123456789', '12345678'],
])('%j holds the code %s', (text, code) => {
  expect(codeIn(text)).toBe(code);
});
