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

/** Takes a whole number of the last decimal place: 230 with two decimals is "2.30". */
function formatDecimals(units: number, decimals: number, language: Language): string {
  const whole = formatInteger(Math.floor(units / 10 ** decimals), language);
  return whole + NUMBER_MARKS[language].decimal + String(units % 10 ** decimals).padStart(decimals, '0');
}

/** With only the decimals that it needs: 1,000 is "10" and 250 is "2.5". */
export function formatHundredths(hundredths: number, language: Language): string {
  return formatDecimals(hundredths, 2, language).replace(/[.,]00$|0$/, '');
}

/** Kilometres without the unit, truncated in integers: 2,300 m is "2.30" and 499 m is "0.49". */
export function formatKm(distanceM: number, language: Language): string {
  return formatDecimals(Math.floor(distanceM / 10), 2, language);
}

/** A share from 0 to 1 as "26.10%". */
export function formatShare(share: number, language: Language, decimals = 2): string {
  const units = Math.round(share * 10 ** (decimals + 2));
  return formatDecimals(units, decimals, language) + NUMBER_MARKS[language].percent;
}

const MOST_SHARE_DECIMALS = 7;

/**
 * Both shares, with the decimals that it takes for the change to be worth a whole last digit. With any fewer it
 * would not show, or a rounding would pass for a rise.
 */
export function formatShareChange({ before, after }: { before: number; after: number }, language: Language) {
  const change = Math.abs(after - before);
  let decimals = 2;
  while (change > 0 && change * 10 ** (decimals + 2) < 1 && decimals < MOST_SHARE_DECIMALS) decimals++;
  return { before: formatShare(before, language, decimals), after: formatShare(after, language, decimals) };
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
