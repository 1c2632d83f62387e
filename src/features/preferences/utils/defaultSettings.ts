import type { Region } from '../../../services/Region';
import { truncateCodePoints } from '../../../utils/text';
import type { Settings } from '../types';

export const FALLBACK_WEIGHT_KG = 70;
export const DEFAULT_STRIDE_CM = 70;
export const MAX_CURRENCY_LENGTH = 5;

/** Countries and territories where most people live south of the equator. */
const SOUTHERN_COUNTRY_CODES = `AO AQ AR AS AU BI BO BR BW CC CD CG CK CL CX EC FJ FK GS ID IO KE KM
  LS MG MU MW MZ NA NC NF NR NU NZ PE PF PG PN PY RE RW SB SC SH SZ TF TK TL TO TV TZ UY VU WF WS YT
  ZA ZM ZW`.split(/\s+/);

export function getDefaultSettings({ countryCode, currencySymbol }: Region): Settings {
  return {
    weightKg: null,
    strideCm: DEFAULT_STRIDE_CM,
    theme: 'system',
    currency: truncateCodePoints(currencySymbol, MAX_CURRENCY_LENGTH),
    hemisphere: SOUTHERN_COUNTRY_CODES.includes(countryCode ?? '') ? 'southern' : 'northern',
    advicePromptsEnabled: false,
  };
}
