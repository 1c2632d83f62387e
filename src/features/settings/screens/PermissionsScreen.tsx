import Bell from 'lucide-react-native/icons/bell';
import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import MapPin from 'lucide-react-native/icons/map-pin';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { ThemedText } from '../../../components/ThemedText';
import { ACCENT_COLORS } from '../../../constants/colors';
import { DevicePermissionCard } from '../components/DevicePermissionCard';
import { HealthPermissionCard } from '../components/HealthPermissionCard';

export function PermissionsScreen() {
  return (
    <Screen header={<StackHeader title="Permissions" />}>
      <ScreenScrollView>
        <HealthPermissionCard />
        <DevicePermissionCard
          serviceName="pedometer"
          title="Motion"
          icon={Footprints}
          iconColor={ACCENT_COLORS.blue}
          purpose="Counts your steps live, while the app is open and during workouts."
        />
        <DevicePermissionCard
          serviceName="locationSource"
          title="Location"
          icon={MapPin}
          iconColor={ACCENT_COLORS.green}
          purpose="Measures distance during a run or a ride. Where you went is never saved."
        />
        <DevicePermissionCard
          serviceName="camera"
          title="Camera"
          icon={Camera}
          iconColor={ACCENT_COLORS.violet}
          purpose="Takes photos of clothes for your wardrobe."
        />
        <DevicePermissionCard
          serviceName="notifications"
          title="Notifications"
          icon={Bell}
          iconColor={ACCENT_COLORS.orange}
          purpose="Sends budget alerts and advice prompts. They never show amounts or readings."
        />
        <ThemedText variant="caption" color="secondaryText" align="center">
          Choosing a photo from your library needs no permission. Cloverpace sees only the one you
          pick.
        </ThemedText>
      </ScreenScrollView>
    </Screen>
  );
}
