import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeApi } from '@dev/fakes/api/createFakeApi';
import { buildStaffBooking } from '@dev/fakes/api/scheduleRoutes';
import { fillField, pressControl } from '@dev/testing/actions';
import { renderApp } from '@dev/testing/renderApp';

let api;
beforeEach(() => {
  api = createFakeApi('staff');
});

async function openSection(title) {
  await renderApp(api, { launchLink: 'tenfold://staff/salon' });
  await pressControl(title);
}

describe('opening hours', () => {
  beforeEach(() => openSection('Opening hours'));

  test('saves a selected time', async () => {
    await pressControl('Monday opening time, 9:00 AM');
    await pressControl(':30', 'radio');
    await pressControl('Done');
    await pressControl('Save');

    await waitFor(() => expect(api.staff.salon.hours.monday.open).toBe('09:30'));
  });

  test('saves a closing time of midnight as 24:00', async () => {
    await pressControl('Friday closing time, 7:00 PM');
    await pressControl('12', 'radio');
    await pressControl('AM', 'radio');
    await pressControl('Done');
    await pressControl('Save');

    await waitFor(() => expect(api.staff.salon.hours.friday.close).toBe('24:00'));
  });

  test('reports the affected bookings after a save', async () => {
    api.staff.conflicts.push(buildStaffBooking());

    fireEvent(await screen.findByLabelText('Open on Saturday'), 'valueChange', false);
    await pressControl('Save');

    expect(await screen.findByText('Your changes affect 1 booking')).toBeVisible();
  });
});

describe('settings', () => {
  beforeEach(() => openSection('Chairs and phone'));

  test('saves the slot capacity', async () => {
    await pressControl('Add a chair');
    await pressControl('Save');

    expect(await screen.findByText('2 chairs · you confirm each request')).toBeVisible();
  });

  test('shows a field error for an incomplete phone number', async () => {
    await fillField('Salon phone', '555-0142');

    expect(await screen.findByText('Enter a 10-digit US phone number')).toBeVisible();
  });

  test('asks before discarding an edit', async () => {
    await pressControl('Add a chair');
    await pressControl('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });

  test('retains the edits after a failed save', async () => {
    api.server.setError('PATCH /staff/salon', 'internal_error');

    await fillField('Salon phone', '512 555 0100');
    await pressControl('Save');

    await screen.findByText('Something went wrong on our side. Try again.');
    expect(screen.getByLabelText('Salon phone')).toHaveDisplayValue('512 555 0100');
  });
});

describe('closed dates', () => {
  test('adds a date range', async () => {
    await openSection('Closed dates');

    await pressControl('Add closed dates');
    await pressControl('Last day closed, Sun, Jan 17');
    await pressControl('Tuesday, January 19', 'radio');
    await pressControl('Save');

    expect(await screen.findByText('Jan 17 – Jan 19')).toBeVisible();
  });

  test('reopens a date after a confirmation', async () => {
    api.staff.salon.closures.push({ id: 'closure-1', startDate: '2027-01-18', endDate: '2027-01-18' });
    await openSection('Closed dates');

    await pressControl('Reopen, Mon, Jan 18');
    await pressControl('Yes, reopen');

    expect(await screen.findByText('No closed dates')).toBeVisible();
  });
});

describe('services', () => {
  beforeEach(() => openSection('Services'));

  test('adds a service whose price has a decimal comma', async () => {
    await pressControl('Add a service');
    await fillField('Service name', 'Spa pedicure');
    await fillField('Price', '42,50');
    await pressControl('Save');

    expect(await screen.findByText('$42.50')).toBeVisible();
  });

  test.each([
    ['Price', '1.250', 'Enter a price like 42 or 42.50, up to $2,000'],
    ['Duration in minutes', '1 h', 'Enter 5 to 480 minutes'],
  ])('shows a field error for %s %j', async (label, text, expectedMessage) => {
    await pressControl('Gel manicure');

    await fillField(label, text);

    expect(await screen.findByText(expectedMessage)).toBeVisible();
  });

  test('archives a service after a confirmation', async () => {
    await pressControl('Gel manicure');
    await pressControl('Archive service');
    await pressControl('Yes, archive it');

    expect(await screen.findByText('No services yet')).toBeVisible();
  });
});
