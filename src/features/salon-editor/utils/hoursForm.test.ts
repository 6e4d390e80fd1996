import '@/i18n';

import { copyHoursToAllDays, toHoursValues, toWeeklyHours, validateHours } from './hoursForm';

const monday = { open: '10:00', close: '18:00' };

test('copies times to the open days only', () => {
  const values = toHoursValues({ monday, saturday: { open: '08:00', close: '12:00' } });

  expect(toWeeklyHours(copyHoursToAllDays(values, 'monday'))).toEqual({ monday, saturday: monday });
});

test('reports a day that closes at its opening time', () => {
  const values = toHoursValues({ monday: { open: '10:00', close: '10:00' } });

  expect(validateHours(values)).toEqual({ monday: { close: 'Closing time must be after opening time' } });
});

test('ignores the times of a closed day', () => {
  const values = { ...toHoursValues({}), monday: { isOpen: false, open: '18:00', close: '10:00' } };

  expect(validateHours(values)).toEqual({});
});
