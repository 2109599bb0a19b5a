import { ageBand, birthDateProblem } from './age.ts';

test.each([
  ['2009-03-01', '2027-03-01', null],
  ['2009-03-02', '2027-03-01', 'underage'],
  ['2008-02-29', '2026-02-28', 'underage'],
  ['2008-02-29', '2026-03-01', null],
  ['1906-03-02', '2027-03-01', null],
  ['1906-03-01', '2027-03-01', 'implausible_birth_date'],
  ['2030-01-01', '2027-03-01', 'implausible_birth_date'],
])('born %s, on %s: %s', (born, today, problem) => {
  expect(birthDateProblem(born, Date.parse(today))).toBe(problem);
});

test('age bands are 18–24, then five years to 39, then decades', () => {
  expect([18, 24, 25, 34, 39, 40, 59, 120].map(ageBand).join(' ')).toBe(
    '18–24 18–24 25–29 30–34 35–39 40–49 50–59 120–129',
  );
});
