import { apiUrl } from './addresses';

export interface FixtureUser {
  userId: string;
  email: string;
  token: string;
  /** The zone of the user's salon. */
  timezone: string;
}

interface FixtureSalon {
  id: string;
  name: string;
  /** Unique to the fixture, so a search for it finds only the fixture's two salons. */
  city: string;
  lat: number;
  lng: number;
  /** "Gel manicure", 60 minutes, $42. */
  serviceId: string;
}

/** The state of `customer` at `salon`. */
interface FixtureRequest {
  salonName?: string;
  customerName?: string;
  hasNoPhotos?: boolean;
  pointsBalance?: number;
  /** Adds this many entries of 50 points. */
  pointsEntryCount?: number;
  /** Adds an active voucher of this tier without changing the balance. */
  voucherPointsCost?: number;
  giftCardCents?: number;
  isCheckedIn?: boolean;
  isFavourite?: boolean;
  /** The start is rounded down to the 15-minute grid, and must be within the opening hours. */
  booking?: {
    status: 'requested' | 'confirmed' | 'declined' | 'cancelled' | 'completed' | 'no_show';
    startsInMin: number;
  };
  /** "Weekday nail art": 20% off, maxClaims 1, ends in 45 minutes. */
  offer?: { kind: 'standard' | 'flash'; isClaimed?: boolean; isSoldOut?: boolean };
}

/** Both salons are open 09:00 to 19:00 with capacity 1, in a time zone where it is now between 11:00 and 12:00. */
export interface Fixture {
  /** "Rosewater Nails" */
  salon: FixtureSalon;
  /** "Amber Nail Studio", two miles north. */
  neighbourSalon: FixtureSalon;
  /** "Linh Tran" */
  staff: FixtureUser;
  /** "Maya Reyes" */
  customer: FixtureUser;
  /** "Dana Kim" */
  otherCustomer: FixtureUser;
  bookingId?: string;
  visitId?: string;
  offerId?: string;
  voucherCode?: string;
  giftCardCode?: string;
}

/** Sends a request such as "GET /me" to the dev server as `user`, and returns the response body. */
export async function callApi(route: string, { user, body }: { user?: FixtureUser; body?: object } = {}) {
  const [method, path] = route.split(' ');
  const response = await fetch(apiUrl + path, {
    method,
    headers: { 'Content-Type': 'application/json', Authorization: user ? `Bearer ${user.token}` : '' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${route} returned ${response.status}: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function createFixture(request: FixtureRequest = {}): Promise<Fixture> {
  return callApi('POST /dev/fixtures', { body: request });
}

export function listMail(recipient: string): Promise<{ subject: string; text: string; html: string }[]> {
  return callApi(`GET /dev/mail?to=${encodeURIComponent(recipient)}`);
}
