import Camera from 'lucide-react-native/icons/camera';
import ImageOff from 'lucide-react-native/icons/image-off';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { IconCircle } from '../../../../components/IconCircle';
import { ListGroup } from '../../../../components/lists/ListGroup';
import { ListRow } from '../../../../components/lists/ListRow';
import { LiveRegion } from '../../../../components/LiveRegion';
import { Notice } from '../../../../components/Notice';
import { Sheet } from '../../../../components/overlays/Sheet';
import { ThemedText } from '../../../../components/ThemedText';
import { ACCENT_COLORS } from '../../../../constants/colors';
import { SPACING } from '../../../../constants/spacing';
import { useOpenSettingsAction } from '../../../../hooks/useOpenSettingsAction';
import { useTheme } from '../../../../hooks/useTheme';

interface PhotoSourceSheetProps {
  title: string;
  selectionLimit: number;
  isImporting: boolean;
  isLibraryDenied: boolean;
  onOpenCamera: () => void;
  onOpenLibrary: () => void;
  onClose: () => void;
}

export function PhotoSourceSheet({
  title,
  selectionLimit,
  isImporting,
  isLibraryDenied,
  onOpenCamera,
  onOpenLibrary,
  onClose,
}: PhotoSourceSheetProps) {
  const openSettingsAction = useOpenSettingsAction();
  const { colors } = useTheme();
  return (
    <Sheet title={title} onClose={onClose}>
      {isLibraryDenied && (
        <Notice
          tone="warning"
          icon={ImageOff}
          title="Photo access off"
          message="Allow access to your photos in settings. Cloverpace copies only the ones you choose."
          action={openSettingsAction}
        />
      )}
      {isImporting ? (
        <LiveRegion spokenText="Preparing photos" style={styles.progress}>
          <ActivityIndicator aria-hidden color={colors.action} />
          <ThemedText color="secondaryText">Preparing photos…</ThemedText>
        </LiveRegion>
      ) : (
        <ListGroup>
          <ListRow
            title="Take a photo"
            subtitle="A plain background works best"
            leading={<IconCircle icon={Camera} color={ACCENT_COLORS.blue} />}
            hasChevron
            onPress={onOpenCamera}
          />
          <ListRow
            title="Choose from library"
            subtitle={selectionLimit > 1 ? `Up to ${selectionLimit} at once` : 'Use one you have'}
            leading={<IconCircle icon={Images} color={ACCENT_COLORS.violet} />}
            hasChevron
            onPress={onOpenLibrary}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: 123, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
