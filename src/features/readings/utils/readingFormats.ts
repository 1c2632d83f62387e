import type { Region } from '../../../services/Region';
import { formatNumber } from '../../../utils/numberFormats';

/** Returns "37.8 °C", with a no-break space. */
export function formatTemperature(tempC: number, region: Region): string {
  return `${formatNumber(tempC, region, 1)}\u00A0°C`;
}
