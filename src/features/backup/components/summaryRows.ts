import Footprints from 'lucide-react-native/icons/footprints';
import Image from 'lucide-react-native/icons/image';
import Shirt from 'lucide-react-native/icons/shirt';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { IconComponent } from '../../../types/icon';
import type { DataSummary } from '../types';

interface RecordCountRow {
  label: string;
  icon: IconComponent;
  color: string;
}

export const SUMMARY_ROWS: Record<keyof DataSummary, RecordCountRow> = {
  dailySteps: { label: 'Days of steps', icon: Footprints, color: ACCENT_COLORS.blue },
  readings: { label: 'Readings', icon: Thermometer, color: ACCENT_COLORS.pink },
  expenses: { label: 'Expenses', icon: Wallet, color: ACCENT_COLORS.green },
  workouts: { label: 'Workouts', icon: Timer, color: ACCENT_COLORS.orange },
  clothingItems: { label: 'Clothes', icon: Shirt, color: ACCENT_COLORS.violet },
  photos: { label: 'Photos', icon: Image, color: ACCENT_COLORS.cyan },
};
