import {
  formatDate,
  formatFutureDay,
  formatNumber,
  formatPastDay,
  formatResetTime,
} from './format';
import { setInterfaceLanguage } from './instance';

const NOW = new Date(2030, 2, 10, 0, 30);

beforeEach(() => setInterfaceLanguage('en'));

test.each([
  ['en', '8 January'],
  ['de', '8. Januar'],
  ['es', '8 de enero'],
  ['tr', '8 Ocak'],
])('formats a date in %s', async (language, expectedText) => {
  await setInterfaceLanguage(language);

  expect(formatDate(new Date(2030, 0, 8), NOW)).toBe(expectedText);
});

test.each([
  [new Date(2030, 2, 10, 0, 5), 'Today'],
  [new Date(2030, 2, 9, 23, 50), 'Yesterday'],
  [new Date(2029, 11, 31), '31 December 2029'],
])('names the past day %s by the calendar', (date, expectedText) => {
  expect(formatPastDay(date, NOW)).toBe(expectedText);
});

test.each([
  [new Date(2030, 2, 10, 23), 'today'],
  [new Date(2030, 2, 11), 'tomorrow'],
  [new Date(2030, 2, 13), 'in 3 days'],
])('names the future day %s by the calendar', (date, expectedText) => {
  expect(formatFutureDay(date, NOW)).toBe(expectedText);
});

test('gives the time of a reset that is not at local midnight', () => {
  expect(formatResetTime(new Date(2030, 2, 10, 14))).toBe('at 14:00');
});

test('uses the decimal separator of the interface language', async () => {
  await setInterfaceLanguage('de');

  expect(formatNumber(8.5, 1)).toBe('8,5');
});
