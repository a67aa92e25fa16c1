// A phone whose clock, zone and position a test can set. Import it before the app.
import { clockAt, dateAt, zoneNamed } from '@charity/rules/clock';
import { gps, resetGps } from '../../../testing/mocks/location';
import { tray } from '../../../testing/mocks/notifications';

const mockPhone = { zone: 'UTC' };

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: mockPhone.zone }],
}));

export const phone = mockPhone;

const city = (name, countryCode, lat, lon, timeZone) => ({
  source: 'city',
  name,
  countryCode,
  lat,
  lon,
  timeZone,
});
export const BIRMINGHAM = city('Birmingham', 'GB', 52.481, -1.9, 'Europe/London');
export const MAKKAH = city('Mecca', 'SA', 21.427, 39.826, 'Asia/Riyadh');
export const PARIS = city('Paris', 'FR', 48.853, 2.349, 'Europe/Paris');
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

/** The clock runs on from there. */
export function setClock(instant) {
  const aheadMs = Date.parse(instant) - new Date().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + aheadMs);
}

export const allowLocation = (granted = true) =>
  void (gps.permission = { granted, status: granted ? 'granted' : 'denied', canAskAgain: true });

export function flyTo({ lat, lon, timeZone }) {
  phone.zone = timeZone;
  gps.fix = { t: Date.now(), lat, lon };
}

/** What expo-notifications holds, as "YYYY-MM-DD HH:mm" in a zone. */
export function pendingTimes(timeZone = phone.zone) {
  const zone = zoneNamed(timeZone);
  return tray.pending
    .map(({ trigger }) => trigger.date.getTime())
    .map((at) => `${dateAt(at, zone)} ${clockAt(at, zone)}`);
}

beforeEach(() => {
  tray.reset();
  resetGps();
  flyTo(BIRMINGHAM);
  allowLocation(false);
  setClock('2027-04-10T08:00+01:00');
});
