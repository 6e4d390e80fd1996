import auth from './auth.json';
import bookings from './bookings.json';
import checkout from './checkout.json';
import common from './common.json';
import errors from './errors.json';
import giftCards from './giftCards.json';
import home from './home.json';
import notifications from './notifications.json';
import offers from './offers.json';
import profile from './profile.json';
import rewards from './rewards.json';
import salonEditor from './salonEditor.json';
import salons from './salons.json';
import schedule from './schedule.json';
import tryOn from './tryOn.json';
import visits from './visits.json';

export const en = {
  auth,
  bookings,
  checkout,
  common,
  errors,
  giftCards,
  home,
  notifications,
  offers,
  profile,
  rewards,
  salonEditor,
  salons,
  schedule,
  tryOn,
  visits,
};
