import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import type { ComponentProps } from 'react';
import { StatusPill } from '../../../components/StatusPill';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { getGpsState, type GpsState } from '../utils/sensorMessages';

const NO_GPS_PILL = { label: 'No GPS', tone: 'warning', icon: LocateOff } as const;

const PILLS: Record<GpsState, ComponentProps<typeof StatusPill>> = {
  searching: { label: 'Locating', tone: 'neutral', icon: Locate },
  active: { label: 'GPS', tone: 'success', icon: LocateFixed },
  lost: NO_GPS_PILL,
  approximate: NO_GPS_PILL,
  denied: NO_GPS_PILL,
  unavailable: NO_GPS_PILL,
};

export function GpsPill() {
  const gpsState = useSessionValue(getGpsState);
  return gpsState && <StatusPill {...PILLS[gpsState]} maxFontScale={1.3} />;
}
