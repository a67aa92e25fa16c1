import { CURRENCIES } from '@charity/rules/fund/money';

const currencyNames = new Intl.DisplayNames('en-GB', { type: 'currency' });

export const CURRENCY_OPTIONS = [...CURRENCIES]
  .sort()
  .map((code): [string, string] => [code, `${code} · ${currencyNames.of(code)}`]);
