import ChartColumn from 'lucide-react-native/icons/chart-column';
import Footprints from 'lucide-react-native/icons/footprints';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Watch from 'lucide-react-native/icons/watch';
import { CloverMark } from '../../../components/CloverMark';
import { Notice } from '../../../components/Notice';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useRuntime } from '../../../hooks/useRuntime';
import { useHealthAccess } from '../../steps/hooks/useHealthAccess';
import { connectHealthData } from '../../steps/service/healthSync';
import type { HealthAccessStatus } from '../../steps/types';
import { HEALTH_STORE_NAME } from '../../steps/utils/healthStoreName';
import type { PageNavigation } from '../types';
import { HighlightList } from './HighlightList';
import { OnboardingPage } from './OnboardingPage';

const SMALL_ICONS = [
  { icon: Footprints, color: ACCENT_COLORS.blue },
  { icon: CloverMark, color: ACCENT_COLORS.amber },
  { icon: Watch, color: ACCENT_COLORS.violet },
  { icon: ChartColumn, color: ACCENT_COLORS.green },
];

const HIGHLIGHTS = [
  {
    icon: CloverMark,
    color: ACCENT_COLORS.amber,
    title: 'Walk to collect blessings',
    detail: 'A point for every thousand steps.',
  },
  {
    icon: ChartColumn,
    color: ACCENT_COLORS.blue,
    title: 'Get a head start',
    detail: 'Your last 30 days earn points too.',
  },
  {
    icon: ShieldCheck,
    color: ACCENT_COLORS.green,
    title: 'Only your steps',
    detail: 'No other health data is read, and nothing is written back.',
  },
];

const UNAVAILABLE_MESSAGES: Partial<Record<HealthAccessStatus, string>> = {
  'install-required': `Install or update ${HEALTH_STORE_NAME}, then come back to connect it.`,
  unsupported: `${HEALTH_STORE_NAME} isn't available on this phone, so the steps from your workouts count instead.`,
};

export function HealthPermissionPage({ pageNavigation }: { pageNavigation: PageNavigation }) {
  const runtime = useRuntime();
  const { status, action } = useHealthAccess();
  const { runAction, isPending } = useExclusiveAction();
  const isUnsupported = status === 'unsupported';
  const unavailableMessage = status && UNAVAILABLE_MESSAGES[status];

  function requestAccess() {
    runAction(() => connectHealthData(runtime), { onSuccess: pageNavigation.goForward });
  }

  function getPrimaryAction() {
    if (status === 'install-required' && action) return action;
    if (isUnsupported) return { label: 'Continue', onPress: pageNavigation.goForward };
    return { label: 'Connect health data', onPress: requestAccess, isBusy: isPending };
  }

  return (
    <OnboardingPage
      pageNavigation={pageNavigation}
      icon={HeartPulse}
      smallIcons={SMALL_ICONS}
      title="Bring in your steps"
      message={
        isUnsupported
          ? 'Walk to collect blessing points.'
          : `Let Cloverpace read your daily step count from ${HEALTH_STORE_NAME}.`
      }
      primaryAction={getPrimaryAction()}
      secondaryAction={isUnsupported ? null : undefined}
    >
      {unavailableMessage ? (
        <Notice tone="action" icon={Info} message={unavailableMessage} />
      ) : (
        <HighlightList highlights={HIGHLIGHTS} />
      )}
    </OnboardingPage>
  );
}
