import { expect, test } from '@jest/globals';
import { flattenObject, mapValues } from 'es-toolkit';

import { i18n } from '@/translation';
import { formatDateTime } from '@/translation/dates';
import { RESOURCES } from '@/translation/resources';

function getPlaceholders(resource) {
  return mapValues(flattenObject(resource), (text) => text.match(/\{\{\w+\}\}/g)?.sort());
}

test.each(Object.keys(RESOURCES))(
  'the Hindi %s texts use the same placeholders as the English',
  (subject) => {
    expect(getPlaceholders(RESOURCES[subject].hi)).toEqual(getPlaceholders(RESOURCES[subject].en));
  },
);

test.each([
  ['en', '2027-01-08T00:05+05:30', '12:05 am'],
  ['en', '2027-01-07T23:55+05:30', 'Yesterday, 11:55 pm'],
  ['en', '2026-12-30T12:00+05:30', '30 Dec 2026, 12:00 pm'],
  ['hi', '2027-01-08T09:12+05:30', 'सुबह 9:12'],
  ['hi', '2027-01-02T18:30+05:30', '2 जनवरी, शाम 6:30'],
])('formatDateTime in %s shows %s as "%s"', (language, time, expected) => {
  expect(
    formatDateTime(
      i18n.getFixedT(language),
      Date.parse(time),
      Date.parse('2027-01-08T10:00+05:30'),
    ),
  ).toBe(expected);
});
