import { parseLocalDate } from '@/domain/local-date';

import { formatDate } from './format';

test('a formatter created in an earlier time zone shows the same calendar day', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation((locale, options) => new DateTimeFormat(locale, { timeZone: 'Asia/Jakarta', ...options }));

  expect(formatDate(parseLocalDate('2027-01-29'), 'medium', 'en')).toBe('29 Jan 2027');
});
