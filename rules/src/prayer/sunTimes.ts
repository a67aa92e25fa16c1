import {
  CalculationParameters,
  Coordinates as AdhanCoordinates,
  Madhab,
  PolarCircleResolution,
  PrayerTimes,
  Rounding,
} from 'adhan';
import { calendarOf, type Day, type Zone } from '../clock';
import { DAY_MS, MINUTE_MS } from '../zones';
import type { Convention, Prayer, Twilight } from './convention';
import type { Coordinates } from './settings';

export interface SunTimes {
  /** Instants on whole minutes. In the far north Isha can fall on the next date. */
  times: Record<Prayer | 'sunrise', number>;
  /** The sun gives no usable time for some prayer on this day, so it was borrowed or interpolated. */
  estimated: boolean;
}

/** Diyanet's summer shares, 20.6% and 18.5% of the night between its margins, as shares of the whole night. */
export const DIYANET_NIGHT_SHARES = { fajr: 0.215, isha: 0.195 };

/** The Moonsighting Committee's curves are bounded by this angle. */
const SEASONAL_DEGREES = 18;

const degreesOf = (twilight: Twilight) => (twilight.kind === 'angle' ? twilight.degrees : SEASONAL_DEGREES);

/** The most of the night that dawn or dusk may take. */
function nightShare(twilight: Twilight, prayer: 'fajr' | 'isha'): number {
  if (twilight.kind !== 'angle' || twilight.rule === 'twilightangle') return degreesOf(twilight) / 60;
  if (twilight.rule === 'diyanet') return DIYANET_NIGHT_SHARES[prayer];
  return twilight.rule === 'seventhofthenight' ? 1 / 7 : 1 / 2;
}

/** adhan's own parameters hold one high-latitude rule for both ends of the night, and not Diyanet's. */
class ConventionParameters extends CalculationParameters {
  private readonly shares: { fajr: number; isha: number };

  constructor({ fajr, isha, asr, maghribDegrees, roundsUp }: Convention) {
    const method = isha.kind === 'seasonal' ? 'MoonsightingCommittee' : 'Other';
    super(method, degreesOf(fajr), degreesOf(isha), 0, maghribDegrees);
    this.madhab = asr === 'hanafi' ? Madhab.Hanafi : Madhab.Shafi;
    this.rounding = roundsUp ? Rounding.Up : Rounding.Nearest;
    this.shares = { fajr: nightShare(fajr, 'fajr'), isha: nightShare(isha, 'isha') };
  }

  override nightPortions() {
    return this.shares;
  }
}

/** adhan reads the date from a Date's fields on the phone's clock, and counts days by longitude. */
function solarDate(day: Day, lon: number, zone: Zone): Date {
  // Samoa and its neighbours keep a calendar a whole day ahead of their longitude.
  const daysAhead = Math.round(zone.offsetMin(day * DAY_MS) / (24 * 60) - lon / 360);
  const date = calendarOf(day - daysAhead);
  return new Date(date.year, date.month - 1, date.day, 12);
}

/** Times set by a high-latitude rule come with stray milliseconds. */
const minute = (at: Date) => Math.floor(at.getTime() / MINUTE_MS) * MINUTE_MS;

/** adhan gives invalid dates when the sun does not rise or set, today or tomorrow. */
const risesAndSets = ({ fajr, sunrise, maghrib, isha }: PrayerTimes) =>
  !Number.isNaN(fajr.getTime() + sunrise.getTime() + maghrib.getTime() + isha.getTime());

/**
 * On the one night when the sun only grazes Isha's angle, adhan divides by almost nothing and Isha comes out
 * as much as hours early. Dusk then looks short beside dawn, and a place 25 km nearer the pole is a safe guide.
 */
function steadyIsha(sun: PrayerTimes, twilight: Twilight): Date {
  const { coordinates, date, calculationParameters: parameters, fajr, sunrise, sunset, isha } = sun;
  if (twilight.kind === 'minutes') return isha;
  const duskPerDegree = (isha.getTime() - sunset.getTime()) / parameters.ishaAngle;
  const dawnPerDegree = (sunrise.getTime() - fajr.getTime()) / parameters.fajrAngle;
  // Under these two, dusk really is much the shorter at this time of year.
  const usualRatio = twilight.kind === 'seasonal' || twilight.rule === 'middleofthenight' ? 0.5 : 0.92;
  if (duskPerDegree > usualRatio * dawnPerDegree) return isha;
  const { latitude, longitude } = coordinates;
  const poleward = new AdhanCoordinates(latitude + Math.sign(latitude) * 0.25, longitude);
  const guide = new PrayerTimes(poleward, date, parameters).isha;
  return guide.getTime() - isha.getTime() > 10 * MINUTE_MS ? guide : isha;
}

/** The astronomy of a convention, before its margins and fixed intervals. Isha decides whether it is seasonal. */
export function sunTimes(day: Day, place: Coordinates, zone: Zone, convention: Convention): SunTimes {
  const parameters = new ConventionParameters(convention);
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
  const isha = polar ? sun.isha : steadyIsha(sun, convention.isha);
  return {
    times: {
      fajr: minute(sun.fajr),
      sunrise: minute(sun.sunrise),
      dhuhr: minute(sun.dhuhr),
      asr: minute(asr),
      maghrib: minute(sun.maghrib),
      isha: minute(isha),
    },
    estimated: polar || !hasAsr || isha !== sun.isha,
  };
}
