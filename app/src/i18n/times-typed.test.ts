import { addDays } from '#core/time.ts';
import { i18n } from './i18n';
import { fullDate } from './times';
import { readDate, readTime } from './times-typed';

const outcomes = (read, texts) => texts.map(read).map(({ value, problem }) => problem ?? value);

afterEach(() => i18n.changeLanguage('en'));

test.each([
  [
    '19:30',
    [
      '19:30',
      '19h30',
      ' 19\u00a0H 30 ',
      '19.30',
      '19,30',
      '1930',
      '7:30 PM',
      '7.30 p.m.',
      '19:30:00',
      '１９：３０',
    ],
  ],
  ['19:00', ['19', '19h', '19 heures', '7pm', '7p']],
  ['09:30', ['930', '9h30', '0930', '9:30am']],
  ['12:00', ['12pm', 'Noon', 'midi']],
  ['00:00', ['12am', '0h', 'minuit']],
  ['no_such_time', ['24:00', '19:60', '2500', '19am']],
  ['unreadable_time', ['soon', '19:3', '19-20', '19h30h']],
])('a typed time gives %s', (outcome, texts) => {
  expect(outcomes(readTime, texts)).toEqual(texts.map(() => outcome));
});

test.each([
  [
    '1990-04-23',
    [
      '23/04/1990',
      '23.4.1990',
      '23-04-1990',
      ' 23 04 1990 ',
      '23041990',
      '1990-04-23',
      '23 avr. 1990',
      'April 23rd, 1990',
    ],
  ],
  ['1990-08-01', ['1er août 1990', '1 AOUT 1990', '1st of August 1990', '01/08/1990']],
  ['month_first', ['04/23/1990', '04231990']],
  ['short_year', ['23/04/90', '230490', '23/04/19900']],
  ['no_such_date', ['29/02/1990', '31 avril 1990', '23/13/1990', '0/4/1990']],
  ['unreadable_date', ['yesterday', '23/04', '1990', '3 jui 1990', '23/04/1990/1']],
])('a typed date gives %s', (outcome, texts) => {
  expect(outcomes(readDate, texts)).toEqual(texts.map(() => outcome));
});

test.each(['en', 'fr'])(
  'a date as the app writes it in %s reads back as itself',
  async (language) => {
    await i18n.changeLanguage(language);
    const days = Array.from({ length: 13 }, (_, at) => addDays('1992-02-29', at * 29));
    expect(outcomes(readDate, days.map(fullDate))).toEqual(days);
  },
);
