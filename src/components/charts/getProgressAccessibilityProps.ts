import type { ViewProps } from 'react-native';
import { clampNumber } from '../../utils/clampNumber';

export function getProgressAccessibilityProps(label: string, fraction: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.floor(clampNumber(fraction, 0, 1) * 100),
  };
}
