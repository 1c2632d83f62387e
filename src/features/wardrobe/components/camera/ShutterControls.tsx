import Images from 'lucide-react-native/icons/images';
import { View } from 'react-native';
import { IconButton } from '../../../../components/IconButton';
import { ThemedText } from '../../../../components/ThemedText';
import { Touchable } from '../../../../components/Touchable';
import { RADIUS, SPACING } from '../../../../constants/spacing';
import { createStylesHook } from '../../../../hooks/createStylesHook';

interface ShutterControlsProps {
  isShutterDisabled: boolean;
  onShutterPress: () => void;
  onOpenLibrary: () => void;
}

export function ShutterControls({
  isShutterDisabled,
  onShutterPress,
  onOpenLibrary,
}: ShutterControlsProps) {
  const styles = useStyles();
  return (
    <>
      <ThemedText
        variant="secondary"
        color="secondaryText"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        Lay it flat or hang it up, in good light
      </ThemedText>
      <View style={styles.row}>
        <View style={styles.libraryButton}>
          <IconButton label="Choose from library" icon={Images} onPress={onOpenLibrary} />
        </View>
        <Touchable
          label="Take photo"
          disabled={isShutterDisabled}
          onPress={onShutterPress}
          style={styles.shutterRing}
        >
          <View style={styles.shutterDisc} />
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { alignItems: 'center', justifyContent: 'center' },
  libraryButton: { position: 'absolute', left: SPACING.lg },
  shutterRing: {
    width: 76,
    height: 76,
    padding: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.text,
  },
  shutterDisc: { flex: 1, borderRadius: RADIUS.pill, backgroundColor: colors.text },
}));
