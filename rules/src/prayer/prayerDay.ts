import { Coordinates as AdhanCoordinates, Madhab, PolarCircleResolution, PrayerTimes } from 'adhan';
import { DAY_MS, MINUTE_MS } from '../zones';
import { calendarOf, type Day, type Zone } from '../clock';
import { isRamadan } from './hijri';
import { parametersOf } from './methods';
import type { Coordinates, Prayer, ReminderSettings } from './settings';

export interface PrayerDay {
  /** Instants on whole minutes, with the user's offsets. In the far north Isha can fall on the next date. */
  times: Record<Prayer | 'sunrise', number>;
  /** The sun gives no usable time for some prayer on this day, so it was borrowed or interpolated. */
  estimated: boolean;
  /** Umm al-Qura's Isha is 120 minutes after Maghrib today, not 90. */
  ramadanIsha: boolean;
}

const RAMADAN_ISHA_MIN = 120;

/** adhan reads the date from a Date's fields on the phone's clock, and counts days by longitude. */
function solarDate(day: Day, lon: number, zone: Zone): Date {
  // Samoa and its neighbours keep a calendar a whole day ahead of their longitude.
  const daysAhead = Math.round(zone.offsetMin(day * DAY_MS) / (24 * 60) - lon / 360);
  const date = calendarOf(day - daysAhead);
  return new Date(date.year, date.month - 1, date.day, 12);
}

/** Times set by a high-latitude rule come with stray milliseconds. */
const minute = (at: Date, offsetMin = 0) => (Math.floor(at.getTime() / MINUTE_MS) + offsetMin) * MINUTE_MS;

/** adhan gives invalid dates when the sun does not rise or set, today or tomorrow. */
const risesAndSets = ({ fajr, sunrise, maghrib, isha }: PrayerTimes) =>
  !Number.isNaN(fajr.getTime() + sunrise.getTime() + maghrib.getTime() + isha.getTime());

/**
 * On the one night when the sun only grazes Isha's angle, adhan divides by almost nothing and Isha comes out
 * as much as hours early. Dusk then looks short beside dawn, and a place 25 km nearer the pole is a safe guide.
 */
function steadyIsha(sun: PrayerTimes): Date {
  const { coordinates, date, calculationParameters: parameters, fajr, sunrise, maghrib, isha } = sun;
  if (parameters.ishaInterval > 0) return isha;
  const duskPerDegree = (isha.getTime() - maghrib.getTime()) / parameters.ishaAngle;
  const dawnPerDegree = (sunrise.getTime() - fajr.getTime()) / parameters.fajrAngle;
  // Under the middle-of-the-night rule Isha really does leap at this time of year.
  const usualRatio = parameters.highLatitudeRule === 'middleofthenight' ? 0.5 : 0.92;
  if (duskPerDegree > usualRatio * dawnPerDegree) return isha;
  const { latitude, longitude } = coordinates;
  const poleward = new AdhanCoordinates(latitude + Math.sign(latitude) * 0.25, longitude);
  const guide = new PrayerTimes(poleward, date, parameters).isha;
  return guide.getTime() - isha.getTime() > 10 * MINUTE_MS ? guide : isha;
}

export function prayerDay(day: Day, place: Coordinates, zone: Zone, settings: ReminderSettings): PrayerDay {
  const ramadanIsha = settings.method === 'UmmAlQura' && isRamadan(day, settings.hijriShiftDays);
  const parameters = parametersOf(settings.method);
  parameters.madhab = settings.asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
  parameters.highLatitudeRule = settings.highLatitudeRule;
  if (ramadanIsha) parameters.ishaInterval = RAMADAN_ISHA_MIN;

  const [coordinates, date] = [new AdhanCoordinates(place.lat, place.lon), solarDate(day, place.lon, zone)];
  let sun = new PrayerTimes(coordinates, date, parameters);
  const polar = !risesAndSets(sun);
  if (polar) {
    parameters.polarCircleResolution = PolarCircleResolution.AqrabBalad;
    sun = new PrayerTimes(coordinates, date, parameters);
  }
  // A sun that barely rises casts no measurable shadow, and adhan's Asr then lands anywhere.
  const hasAsr = sun.dhuhr.getTime() < sun.asr.getTime() && sun.asr.getTime() < sun.maghrib.getTime();
  const asr = hasAsr ? sun.asr : new Date((sun.dhuhr.getTime() + sun.maghrib.getTime()) / 2);
  const isha = polar ? sun.isha : steadyIsha(sun);

  const { offsetsMin } = settings;
  return {
    times: {
      fajr: minute(sun.fajr, offsetsMin.fajr),
      sunrise: minute(sun.sunrise),
      dhuhr: minute(sun.dhuhr, offsetsMin.dhuhr),
      asr: minute(asr, offsetsMin.asr),
      maghrib: minute(sun.maghrib, offsetsMin.maghrib),
      isha: minute(isha, offsetsMin.isha),
    },
    estimated: polar || !hasAsr || isha !== sun.isha,
    ramadanIsha,
  };
}
