import { formatInteger, formatKm, formatShare, type Language } from '@charity/rules/format';
import moment from 'moment';
import 'moment/locale/fr';
import { useTranslation } from 'react-i18next';

type Instant = string | number | Date;

const capitalised = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

function formatters(language: Language) {
  const local = (instant: Instant) => moment(instant).locale(language);
  const month = (yearMonth: string, pattern = 'MMMM YYYY') =>
    moment.utc(yearMonth, 'YYYY-MM').locale(language).format(pattern);
  return {
    language,
    /** Without the unit. */
    km: (distanceM: number) => formatKm(distanceM, language),
    /** With the unit. */
    distance: (distanceM: number) => `${formatKm(distanceM, language)} km`,
    integer: (value: number) => formatInteger(value, language),
    share: (share: number) => formatShare(share, language),
    date: (instant: Instant) => local(instant).format('D MMM YYYY'),
    longDay: (instant: Instant) => capitalised(local(instant).format('dddd D MMMM')),
    time: (instant: Instant) => local(instant).format('HH:mm'),
    dateTime: (instant: Instant) => local(instant).format('D MMM YYYY, HH:mm'),
    ago: (instant: Instant) => local(instant).fromNow(),
    /** "2027-01" inside a sentence. */
    month,
    /** "2027-01" standing alone. */
    monthTitle: (yearMonth: string) => capitalised(month(yearMonth)),
  };
}

export const FORMATS = { en: formatters('en'), fr: formatters('fr') };

export function useFormat() {
  return FORMATS[useTranslation().i18n.language as Language];
}
