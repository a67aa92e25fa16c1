import { formatInteger } from '@charity/rules/format';
import { formatMoney, type Currency } from '@charity/rules/fund/money';

export const countOf = (count: number, noun: string) =>
  `${formatInteger(count, 'en')} ${noun}${count === 1 ? '' : 's'}`;

export const capitalized = (words: string) => words.charAt(0).toUpperCase() + words.slice(1);

export const moneyIn = (currency: Currency) => (amount: string) => formatMoney(amount, currency, 'en');

export const formatSize = (bytes: number) =>
  bytes < 1024 * 1024 ? `${Math.ceil(bytes / 1024)} KB` : `${(bytes / 1024 / 1024).toFixed(1)} MB`;
