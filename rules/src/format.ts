export const LANGUAGES = ['en', 'fr'] as const;
export type Language = (typeof LANGUAGES)[number];

export const NUMBER_MARKS: Record<Language, { decimal: string; group: string; percent: string }> = {
  en: { decimal: '.', group: ',', percent: '%' },
  fr: { decimal: ',', group: '\u00a0', percent: '\u00a0%' },
};

const twoDigits = (value: number) => String(value).padStart(2, '0');

export function formatInteger(value: number, language: Language): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, NUMBER_MARKS[language].group);
}

function formatHundredths(hundredths: number, language: Language): string {
  const whole = formatInteger(Math.floor(hundredths / 100), language);
  return whole + NUMBER_MARKS[language].decimal + twoDigits(hundredths % 100);
}

/** Kilometres without the unit, truncated in integers: 2,300 m is "2.30" and 499 m is "0.49". */
export function formatKm(distanceM: number, language: Language): string {
  return formatHundredths(Math.floor(distanceM / 10), language);
}

/** A share from 0 to 1 as "26.10%". */
export function formatShare(share: number, language: Language): string {
  return formatHundredths(Math.round(share * 10_000), language) + NUMBER_MARKS[language].percent;
}

/** "5:03", or "1:05:03" from an hour up. Rounded once, so that it never reads "5:60". */
export function formatElapsed(seconds: number): string {
  const whole = Math.round(seconds);
  const minutes = Math.floor(whole / 60);
  const head = minutes < 60 ? String(minutes) : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${head}:${twoDigits(whole % 60)}`;
}

/** Whole seconds per kilometre; 0 stands for "no pace". */
export function paceSecPerKm(distanceM: number, movingSeconds: number): number {
  return distanceM > 0 ? Math.round((movingSeconds * 1000) / distanceM) : 0;
}

export function formatTimePerKm(secPerKm: number | null): string {
  return secPerKm && Number.isFinite(secPerKm) ? formatElapsed(secPerKm) : '–';
}
