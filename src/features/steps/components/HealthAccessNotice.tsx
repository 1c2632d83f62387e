import Download from 'lucide-react-native/icons/download';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartOff from 'lucide-react-native/icons/heart-off';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ComponentProps } from 'react';
import { Platform } from 'react-native';
import { Notice } from '../../../components/Notice';
import { useHealthAccess } from '../hooks/useHealthAccess';
import type { HealthAccessStatus } from '../types';
import { HEALTH_STORE_NAME } from '../utils/healthStoreName';

// iOS reports a refusal and an empty store alike, so its text must not claim a refusal.
const DENIED_MESSAGE =
  Platform.OS === 'android'
    ? 'Only workout steps count for now. Allow Steps in Health Connect to count your whole day.'
    : 'No steps could be read, so only workout steps count for now. In the Health app, check Profile › Apps › Cloverpace.';

const NOTICES: Record<Exclude<HealthAccessStatus, 'granted'>, ComponentProps<typeof Notice>> = {
  'not-requested': {
    tone: 'action',
    icon: HeartPulse,
    title: 'Count your whole day',
    message: `Only workout steps count until you connect ${HEALTH_STORE_NAME}.`,
  },
  denied: { tone: 'warning', icon: HeartOff, title: 'Health access off', message: DENIED_MESSAGE },
  'install-required': {
    tone: 'warning',
    icon: Download,
    title: 'Health access off',
    message:
      'Install or update Health Connect to count your whole day. Until then, only workout steps count.',
  },
  unsupported: {
    tone: 'warning',
    icon: HeartOff,
    title: 'Health access off',
    message: `${HEALTH_STORE_NAME} isn't available on this device, so only workout steps count.`,
  },
  'no-steps': {
    tone: 'action',
    icon: Footprints,
    title: `No steps in ${HEALTH_STORE_NAME} yet`,
    message: `Open the fitness app of your phone or watch, and let it share steps with ${HEALTH_STORE_NAME}.`,
  },
};

export function HealthAccessNotice() {
  const { status, action } = useHealthAccess();
  if (status === undefined || status === 'granted') return null;
  return <Notice {...NOTICES[status]} action={action} />;
}
