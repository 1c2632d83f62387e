import Activity from 'lucide-react-native/icons/activity';
import Flame from 'lucide-react-native/icons/flame';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Route from 'lucide-react-native/icons/route';
import Timer from 'lucide-react-native/icons/timer';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction';
import { useServices } from '../../../hooks/useServices';
import type { PageNavigation } from '../types';
import { HighlightList } from './HighlightList';
import { OnboardingPage } from './OnboardingPage';

const SMALL_ICONS = [
  { icon: Activity, color: ACCENT_COLORS.blue },
  { icon: Timer, color: ACCENT_COLORS.violet },
  { icon: Route, color: ACCENT_COLORS.green },
  { icon: Flame, color: ACCENT_COLORS.orange },
];

const HIGHLIGHTS = [
  {
    icon: Activity,
    color: ACCENT_COLORS.blue,
    title: 'Watch your ring fill',
    detail: 'It moves while the app is open.',
  },
  {
    icon: Timer,
    color: ACCENT_COLORS.violet,
    title: 'Measure your workouts',
    detail: 'See steps and distance as you go.',
  },
  {
    icon: MapPinOff,
    color: ACCENT_COLORS.green,
    title: 'Movement, not location',
    detail: "The sensor counts your steps. It can't tell where you are.",
  },
];

export function MotionPermissionPage({ pageNavigation }: { pageNavigation: PageNavigation }) {
  const { pedometer } = useServices();
  const { runAction, isPending } = useExclusiveAction();

  function requestAccess() {
    runAction(() => pedometer.requestPermission(), { onSuccess: pageNavigation.goForward });
  }

  return (
    <OnboardingPage
      pageNavigation={pageNavigation}
      icon={Footprints}
      smallIcons={SMALL_ICONS}
      title="See every step live"
      message="Let Cloverpace count steps with your phone's motion sensor."
      primaryAction={{ label: 'Allow motion access', onPress: requestAccess, isBusy: isPending }}
    >
      <HighlightList highlights={HIGHLIGHTS} />
    </OnboardingPage>
  );
}
