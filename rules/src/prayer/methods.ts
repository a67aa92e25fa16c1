import { angle, interval, SEASONAL, type Convention } from './convention';

/** Where the figures were read. All are second-hand: none was checked with the authority itself. */
export const SOURCES = {
  adhan: 'https://github.com/batoulapps/adhan-js/blob/master/METHODS.md',
  adhanDart: 'https://github.com/prayer-timetable/adhan_dart (lib/src/CalculationMethod.dart)',
  adhanSwift: 'https://github.com/batoulapps/adhan-swift/pull/100',
  companion: 'https://github.com/gahfy/muslim-companion (PrayerTimesUtils.java)',
  mihrab: 'https://github.com/MihrabHQ/mihrab-methods (docs/methods.md)',
  taqwa: 'https://github.com/MohamedAbulgasem/Taqwa (prayer/engine/registry/authorities)',
};

interface MethodRow extends Omit<Convention, 'asr'> {
  /** ISO codes of the countries where a new user gets it. Any other country gets MWL. */
  usualIn: string[];
  source: keyof typeof SOURCES;
}

const DIYANET_MARGINS = { sunrise: -7, dhuhr: 5, asr: 4, maghrib: 7 };

// prettier-ignore
const ROWS = {
  MWL:           { fajr: angle(18),   isha: angle(17),   marginsMin: { dhuhr: 1 }, usualIn: [], source: 'adhan' },
  ISNA:          { fajr: angle(15),   isha: angle(15),   marginsMin: { dhuhr: 1 }, usualIn: ['US', 'CA'], source: 'adhan' },
  UmmAlQura:     { fajr: angle(18.5), isha: interval(90, 120), usualIn: ['SA', 'YE'], source: 'adhan' },
  Egypt:         { fajr: angle(19.5), isha: angle(17.5), marginsMin: { dhuhr: 1 }, usualIn: ['EG', 'SD', 'SY', 'LB'], source: 'adhan' },
  France:        { fajr: angle(12),   isha: angle(12),   usualIn: [], source: 'adhanDart' },

  // Western and northern Europe
  FranceMargins: { fajr: angle(12),   isha: angle(12),   marginsMin: { fajr: -5, dhuhr: 5, maghrib: 4, isha: 5 }, usualIn: ['FR', 'MC'], source: 'companion' },
  Moonsighting:  { fajr: SEASONAL,    isha: SEASONAL,    marginsMin: { dhuhr: 5, maghrib: 3 }, usualIn: ['GB', 'GG', 'IM', 'JE'], source: 'adhan' },
  DiyanetEurope: { fajr: angle(18, 'diyanet'), isha: angle(16, 'diyanet'), marginsMin: DIYANET_MARGINS, usualIn: ['DE', 'AT', 'CH', 'LI', 'SE'], source: 'taqwa' },
  Portugal:      { fajr: angle(18),   isha: interval(77), marginsMin: { maghrib: 3 }, usualIn: ['PT'], source: 'adhanDart' },
  Russia:        { fajr: angle(16),   isha: angle(15),   usualIn: ['RU'], source: 'adhanDart' },

  // The Maghreb
  Morocco:       { fajr: angle(19),   isha: angle(17),   marginsMin: { sunrise: -3, dhuhr: 5, maghrib: 5 }, usualIn: ['MA', 'EH'], source: 'adhanDart' },
  Algeria:       { fajr: angle(18),   isha: angle(17),   marginsMin: { maghrib: 3 }, roundsUp: true, usualIn: ['DZ'], source: 'mihrab' },
  Tunisia:       { fajr: angle(18),   isha: angle(18),   marginsMin: { fajr: -1, dhuhr: 7, maghrib: 1, isha: 1 }, usualIn: ['TN'], source: 'companion' },
  Libya:         { fajr: angle(18.5), isha: angle(18.5), marginsMin: { dhuhr: 4, maghrib: 4 }, usualIn: ['LY'], source: 'companion' },

  // Turkey and the Balkans
  Turkey:        { fajr: angle(18),   isha: angle(17),   marginsMin: DIYANET_MARGINS, usualIn: ['TR'], source: 'adhan' },
  Albania:       { fajr: angle(18),   isha: angle(17),   marginsMin: DIYANET_MARGINS, usualIn: ['AL'], source: 'taqwa' },
  Bosnia:        { fajr: angle(18),   isha: angle(16),   marginsMin: { sunrise: -6, dhuhr: 1, maghrib: 6 }, usualIn: ['BA', 'RS'], source: 'taqwa' },
  // Its morning prayer comes 20 minutes after the dawn that starts the fast.
  Kosovo:        { fajr: angle(19),   isha: angle(18.5), marginsMin: { fajr: 20, sunrise: -6, dhuhr: 5, maghrib: 6 }, usualIn: ['XK'], source: 'taqwa' },
  Montenegro:    { fajr: angle(19),   isha: angle(18),   marginsMin: { maghrib: 8 }, usualIn: ['ME'], source: 'taqwa' },

  // The Gulf and its neighbours
  Dubai:         { fajr: angle(18.2), isha: angle(18.2), marginsMin: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 }, usualIn: ['AE'], source: 'adhan' },
  Kuwait:        { fajr: angle(18),   isha: angle(17.5), usualIn: ['KW'], source: 'adhan' },
  Qatar:         { fajr: angle(18),   isha: interval(90), usualIn: ['QA'], source: 'adhan' },
  Bahrain:       { fajr: angle(18),   isha: angle(18),   marginsMin: { dhuhr: 1 }, usualIn: ['BH'], source: 'taqwa' },
  Oman:          { fajr: angle(18),   isha: angle(18),   marginsMin: { dhuhr: 5, asr: 5, maghrib: 5 }, roundsUp: true, usualIn: ['OM'], source: 'taqwa' },
  Jordan:        { fajr: angle(18),   isha: angle(18),   marginsMin: { maghrib: 5 }, usualIn: ['JO'], source: 'adhanDart' },
  Tehran:        { fajr: angle(17.7), isha: angle(14),   maghribDegrees: 4.5, usualIn: ['IR'], source: 'adhan' },

  // Central, South and South-East Asia
  Kazakhstan:    { fajr: angle(15),   isha: angle(15),   marginsMin: { sunrise: -3, dhuhr: 3, asr: 3, maghrib: 3 }, usualIn: ['KZ'], source: 'mihrab' },
  Karachi:       { fajr: angle(18),   isha: angle(18),   marginsMin: { dhuhr: 1 }, usualIn: ['PK', 'IN', 'AF'], source: 'adhan' },
  Bangladesh:    { fajr: angle(18),   isha: angle(18),   marginsMin: { fajr: 3, dhuhr: 3, maghrib: 3 }, usualIn: ['BD'], source: 'taqwa' },
  Maldives:      { fajr: angle(19),   isha: angle(19),   marginsMin: { sunrise: -1, dhuhr: 4, asr: 1, maghrib: 1, isha: 1 }, usualIn: ['MV'], source: 'companion' },
  Malaysia:      { fajr: angle(18),   isha: angle(18),   marginsMin: { sunrise: -1, dhuhr: 1 }, usualIn: ['MY'], source: 'adhanSwift' },
  Singapore:     { fajr: angle(20),   isha: angle(18),   marginsMin: { dhuhr: 1 }, roundsUp: true, usualIn: ['SG', 'BN'], source: 'adhan' },
  Indonesia:     { fajr: angle(20),   isha: angle(18),   marginsMin: { fajr: 2, sunrise: -3, dhuhr: 3, asr: 2, maghrib: 2, isha: 2 }, roundsUp: true, usualIn: ['ID'], source: 'mihrab' },
} satisfies Record<string, MethodRow>;

/** Where tables print the later Asr (companion, mihrab, taqwa). Turkey and the Balkans, though Hanafi, do not. */
const HANAFI_ASR_IN = ['PK', 'IN', 'BD', 'AF', 'KZ'];

export type Method = keyof typeof ROWS;
export const METHOD_TABLE: Record<Method, MethodRow> = ROWS;
export const METHODS = Object.keys(ROWS) as Method[];

export const usualMethod = (countryCode: string): Method =>
  METHODS.find((method) => METHOD_TABLE[method].usualIn.includes(countryCode)) ?? 'MWL';

export const usualAsr = (countryCode: string): Convention['asr'] =>
  HANAFI_ASR_IN.includes(countryCode) ? 'hanafi' : 'standard';
