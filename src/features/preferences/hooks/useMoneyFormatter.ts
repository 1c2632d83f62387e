import { useServices } from '../../../hooks/useServices';
import { formatMoney } from '../../../utils/money';
import { useSettings } from './useSettings';

/** Returns a function that formats cents with the user's currency symbol and separators. */
export function useMoneyFormatter(): (amountCents: number) => string {
  const { currency } = useSettings();
  const { region } = useServices();
  return amountCents => formatMoney(amountCents, currency, region);
}
