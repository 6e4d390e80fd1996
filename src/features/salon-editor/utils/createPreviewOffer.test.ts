import { buildSalon } from '@dev/fakes/api/rowBuilders';

import { createPreviewOffer } from './createPreviewOffer';
import { toOfferValues } from './offerForm';

beforeAll(() => jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-16T10:00Z')));

test.each([
  ['an active offer has its remaining time', '2027-01-16', '2027-01-16T12:00:00.000Z'],
  ['a scheduled offer has its whole duration', '2027-01-20', '2027-01-16T13:00:00.000Z'],
])('%s', (_name, date, expectedEndsAt) => {
  const values = {
    ...toOfferValues(undefined, 'UTC'),
    start: { date, time: '09:00' },
    end: { date, time: '12:00' },
  };

  expect(createPreviewOffer(buildSalon({ timezone: 'UTC' }), values, 0).endsAt).toBe(expectedEndsAt);
});
