import Footprints from 'lucide-react-native/icons/footprints';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useOpenSettingsAction } from '../../../hooks/useOpenSettingsAction';
import type { IconComponent } from '../../../types/icon';
import { useSessionValue } from '../hooks/useWorkoutRecorder';
import { getLocationMessage, getMotionMessage, type SensorMessage } from '../utils/sensorMessages';
import { Footnote } from './Footnote';

/** Says why a live figure is missing or estimated. */
export function SensorFootnotes() {
  const locationMessage = useSessionValue(getLocationMessage);
  const motionMessage = useSessionValue(getMotionMessage);
  return (
    <>
      {locationMessage && <SensorFootnote {...locationMessage} icon={LocateOff} />}
      {motionMessage && <SensorFootnote {...motionMessage} icon={Footprints} />}
    </>
  );
}

function SensorFootnote({ text, linksToSettings, icon }: SensorMessage & { icon: IconComponent }) {
  const { label, onPress } = useOpenSettingsAction();
  if (!linksToSettings) return <Footnote text={text} icon={icon} />;
  return (
    <Footnote
      text={text}
      icon={icon}
      tone="warning"
      action={{ label: 'Settings', accessibleName: label, onPress }}
    />
  );
}
