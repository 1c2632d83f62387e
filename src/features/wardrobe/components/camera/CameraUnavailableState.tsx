import CameraOff from 'lucide-react-native/icons/camera-off';
import Images from 'lucide-react-native/icons/images';
import { Button } from '../../../../components/Button';
import { IconCircle } from '../../../../components/IconCircle';
import { ScreenScrollView } from '../../../../components/screen/ScreenScrollView';
import { StateMessage } from '../../../../components/states/StateMessage';
import { useOpenSettingsAction } from '../../../../hooks/useOpenSettingsAction';
import { useTheme } from '../../../../hooks/useTheme';

const DENIED_TEXTS = {
  title: 'Camera access off',
  message: 'Allow the camera in settings to photograph your clothes. Photos stay on this phone.',
};

const FAILED_TEXTS = {
  title: 'Camera not available',
  message: 'Another app may be using it, or it may be switched off on this phone.',
};

interface CameraUnavailableStateProps {
  isDenied: boolean;
  /** Omit it if another attempt cannot succeed. */
  onRetry?: () => void;
  onOpenLibrary: () => void;
}

export function CameraUnavailableState({
  isDenied,
  onRetry,
  onOpenLibrary,
}: CameraUnavailableStateProps) {
  const openSettingsAction = useOpenSettingsAction();
  const { colors } = useTheme();
  return (
    <ScreenScrollView>
      <StateMessage
        {...(isDenied ? DENIED_TEXTS : FAILED_TEXTS)}
        illustration={<IconCircle icon={CameraOff} color={colors.warningFill} size={72} />}
      >
        {isDenied && <Button {...openSettingsAction} />}
        {onRetry && <Button label="Try again" onPress={onRetry} />}
        <Button
          label="Choose from library"
          icon={Images}
          variant={isDenied || onRetry ? 'text' : 'primary'}
          onPress={onOpenLibrary}
        />
      </StateMessage>
    </ScreenScrollView>
  );
}
