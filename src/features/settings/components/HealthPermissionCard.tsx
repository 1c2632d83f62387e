import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { Platform } from 'react-native';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../hooks/useServices';
import type { PermissionStatus } from '../../../services/Permission';
import { useHealthAccess } from '../../steps/hooks/useHealthAccess';
import type { HealthAccessStatus } from '../../steps/types';
import { HEALTH_STORE_NAME } from '../../steps/utils/healthStoreName';
import { PermissionCard } from './PermissionCard';

// iOS hides a refusal, and cannot link to the page that holds the switch.
const DENIED_HINT = Platform.select({
  android: 'In Health Connect, open App permissions, then Cloverpace.',
  default: 'No steps could be read. In the Health app, check Profile › Apps › Cloverpace.',
});

const CARD_STATES: Record<HealthAccessStatus, { status: PermissionStatus; hint?: string }> = {
  'not-requested': { status: 'undetermined' },
  granted: { status: 'granted' },
  'no-steps': { status: 'granted', hint: `No app has added steps to ${HEALTH_STORE_NAME} yet.` },
  denied: { status: 'denied', hint: DENIED_HINT },
  'install-required': {
    status: 'unavailable',
    hint: `Install or update ${HEALTH_STORE_NAME} first.`,
  },
  unsupported: { status: 'unavailable', hint: `This phone doesn't support ${HEALTH_STORE_NAME}.` },
};

export function HealthPermissionCard() {
  const { healthStore } = useServices();
  const { status, isError, refetch, action } = useHealthAccess();
  const { runAction } = useExclusiveAction();
  const openHealthSettings = () => runAction(() => healthStore.openSettings());
  const cardState = status && CARD_STATES[status];

  return (
    <PermissionCard
      title="Health data"
      icon={HeartPulse}
      iconColor={ACCENT_COLORS.pink}
      purpose={`Reads your daily steps from ${HEALTH_STORE_NAME}. Without it, only steps from workouts count.`}
      status={isError ? 'failed' : (cardState?.status ?? 'loading')}
      hint={cardState?.hint}
      action={
        status === 'granted' ? { label: 'Open settings', onPress: openHealthSettings } : action
      }
      onRetry={refetch}
    />
  );
}
