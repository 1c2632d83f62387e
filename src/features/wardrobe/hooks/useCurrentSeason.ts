import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useSettings } from '../../preferences/hooks/useSettings';
import type { Season } from '../types';
import { getSeason } from '../utils/seasons';

export function useCurrentSeason(): Season {
  return getSeason(useCurrentDate(), useSettings().hemisphere);
}
