import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { captureScreen } from './capture';
import { locateButton, locateText } from '../../e2e/support/actions';
import { createFixture } from '../../e2e/support/devServer';
import { test } from '../../e2e/support/test';

const dataPaths = /^\/(salons|bookings|rewards|points|vouchers|offers|gift-cards)/;
const permissions = { location: 'granted' } as const;

const linkPathsByScreen = {
  home: '',
  discover: 'discover',
  'salon-detail': `salons/${randomUUID()}`,
  favourites: 'favourites',
  bookings: 'bookings',
  'booking-detail': `bookings/${randomUUID()}`,
  rewards: 'rewards',
  'points-history': 'points',
  offers: 'offers',
  'gift-cards': 'gift-cards',
};

const emptyTitlesByScreen = {
  favourites: 'No favourites yet',
  bookings: 'Nothing booked yet',
  rewards: 'No points history yet',
  'points-history': 'No points history yet',
  offers: 'No offers right now',
  'gift-cards': 'No gift cards yet',
};

for (const [screenName, linkPath] of Object.entries(linkPathsByScreen)) {
  const launchLink = `tenfold://${linkPath}`;

  test(`${screenName}-loading`, async ({ openApp }) => {
    const { customer } = await createFixture();
    const page = await openApp({ user: customer, launchLink, permissions, pendingPaths: dataPaths });
    await expect(page.getByRole('tab', { name: 'Home', includeHidden: true })).toBeAttached();
    await captureScreen(page, `${screenName}-loading`);
  });

  test(`${screenName}-failed`, async ({ openApp }) => {
    const { customer } = await createFixture();
    const page = await openApp({ user: customer, launchLink, permissions, failedPaths: dataPaths });
    await expect(locateButton(page, 'Retry')).toBeVisible();
    await captureScreen(page, `${screenName}-failed`);
  });
}

for (const [screenName, title] of Object.entries(emptyTitlesByScreen)) {
  test(`${screenName}-empty`, async ({ openApp }) => {
    const { customer, salon } = await createFixture();
    const launchLink = `tenfold://${linkPathsByScreen[screenName]}`;
    const page = await openApp({ user: customer, launchLink, permissions, position: salon });
    await expect(locateText(page, title)).toBeVisible();
    await captureScreen(page, `${screenName}-empty`);
  });
}
