import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { IconButton } from '../../../../components/IconButton';
import { useOverlayProgress } from '../../../../components/overlays/useOverlayProgress';
import { Screen } from '../../../../components/screen/Screen';
import { StackHeader } from '../../../../components/screen/StackHeader';
import { useResponsiveLayout } from '../../../../hooks/useResponsiveLayout';

interface CameraPanelProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

export function CameraPanel({ title, onClose, children }: CameraPanelProps) {
  const { windowHeight } = useResponsiveLayout();
  const progress = useOverlayProgress();
  const transitionStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight }],
  }));
  const closeButton = <IconButton label="Close" icon={X} onPress={onClose} />;

  return (
    <Animated.View
      role="dialog"
      aria-modal
      aria-label="Camera"
      style={[StyleSheet.absoluteFill, transitionStyle]}
    >
      <StatusBar barStyle="light-content" />
      <Screen header={<StackHeader title={title} leading={closeButton} />}>{children}</Screen>
    </Animated.View>
  );
}
