import { formatMoney, type Currency } from '@charity/rules/fund/money';
import { useFormat } from '../../i18n/useFormat';

export function useMoney(currency: Currency): (amount: string) => string {
  const { language } = useFormat();
  return (amount) => formatMoney(amount, currency, language);
}
