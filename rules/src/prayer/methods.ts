import { CalculationMethod, CalculationParameters } from 'adhan';
import { countriesOfZone } from '../zones';
import { METHODS, type Method, type Place } from './settings';

const PARAMETERS: Record<Method, () => CalculationParameters> = {
  MWL: () => CalculationMethod.MuslimWorldLeague(),
  ISNA: () => CalculationMethod.NorthAmerica(),
  UmmAlQura: () => CalculationMethod.UmmAlQura(),
  Egypt: () => CalculationMethod.Egyptian(),
  France: () => new CalculationParameters('Other', 12, 12),
};

/** A fresh copy each time, for the caller to adjust. */
export const parametersOf = (method: Method) => PARAMETERS[method]();

/** Where each method, or one close to it, is the common choice. Everywhere else that is MWL. */
const USUAL_IN: Partial<Record<Method, string[]>> = {
  ISNA: ['US', 'CA'],
  UmmAlQura: ['SA', 'YE', 'BH', 'KW', 'QA', 'AE'],
  Egypt: ['EG', 'SD', 'LY', 'SY', 'LB', 'MY', 'SG', 'BN', 'ID'],
  France: ['FR'],
};

export function usualMethod(place: Place): Method {
  const countries = place.source === 'city' ? [place.countryCode] : countriesOfZone(place.timeZone);
  return METHODS.find((method) => USUAL_IN[method]?.some((code) => countries.includes(code))) ?? 'MWL';
}
