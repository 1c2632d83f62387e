import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import Footprints from 'lucide-react-native/icons/footprints';
import Shirt from 'lucide-react-native/icons/shirt';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Timer from 'lucide-react-native/icons/timer';
import Wallet from 'lucide-react-native/icons/wallet';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { CloverMark } from '../../../components/CloverMark';
import { ACCENT_COLORS } from '../../../constants/colors';
import type { PageNavigation } from '../types';
import { HighlightList } from './HighlightList';
import { OnboardingPage } from './OnboardingPage';

const SMALL_ICONS = [
  { icon: Footprints, color: ACCENT_COLORS.blue },
  { icon: Wallet, color: ACCENT_COLORS.green },
  { icon: Shirt, color: ACCENT_COLORS.violet },
  { icon: Timer, color: ACCENT_COLORS.orange },
];

const HIGHLIGHTS = [
  {
    icon: Smartphone,
    color: ACCENT_COLORS.blue,
    title: 'Stays on your phone',
    detail: 'No account, no cloud, no tracking.',
  },
  {
    icon: WifiOff,
    color: ACCENT_COLORS.green,
    title: 'Works without a signal',
    detail: 'Every feature runs offline.',
  },
  {
    icon: Download,
    color: ACCENT_COLORS.violet,
    title: 'You keep the backup',
    detail: 'Phone backups leave it out, so save a backup file before you switch phones.',
  },
];

export function WelcomePage({ pageNavigation }: { pageNavigation: PageNavigation }) {
  const navigation = useNavigation();
  return (
    <OnboardingPage
      pageNavigation={pageNavigation}
      icon={CloverMark}
      smallIcons={SMALL_ICONS}
      title="Welcome to Cloverpace"
      message="Your steps, spending and wardrobe, kept on this phone and nowhere else."
      primaryAction={{ label: 'Get started', onPress: pageNavigation.goForward }}
      secondaryAction={{
        label: 'Restore from a file',
        onPress: () => navigation.navigate('Restore', { isFirstLaunch: true }),
      }}
    >
      <HighlightList highlights={HIGHLIGHTS} />
    </OnboardingPage>
  );
}
