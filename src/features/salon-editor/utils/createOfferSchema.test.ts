import '@/i18n';

import { createOfferSchema } from './createOfferSchema';
import { toOfferValues } from './offerForm';
import { toSalonDateTime } from './salonTime';

const timeZone = 'America/Chicago';

function validateOffer(overrides) {
  return createOfferSchema(timeZone, 3).validate({
    ...toOfferValues(undefined, timeZone),
    title: 'Chrome week',
    ...overrides,
  });
}

function getDateTimeInDays(dayCount) {
  return toSalonDateTime(Date.now() + dayCount * 86_400_000, timeZone);
}

test('accepts the default values with a title', async () => {
  await expect(validateOffer({})).resolves.toMatchObject({ title: 'Chrome week' });
});

test.each([
  ['Enter a whole number from 1 to 100', { discountText: '101' }],
  ['Enter an amount like 10 or 7.50, up to $2,000', { discountType: 'amount', discountText: '0' }],
  ['Enter 3 to 100,000, or leave it empty', { maxClaimsText: '2' }],
  ['The offer must end after it starts', { start: getDateTimeInDays(2), end: getDateTimeInDays(1) }],
  ['That time has already passed', { start: getDateTimeInDays(-2), end: getDateTimeInDays(-1) }],
  ['The offer must end within 2 years', { end: getDateTimeInDays(800) }],
])('reports "%s"', async (expectedMessage, overrides) => {
  await expect(validateOffer(overrides)).rejects.toThrow(expectedMessage);
});
