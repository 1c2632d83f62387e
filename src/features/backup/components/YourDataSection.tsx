import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Share from 'lucide-react-native/icons/share';
import { StyleSheet } from 'react-native';
import { DisclosureRow } from '../../../components/lists/DisclosureRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ThemedText } from '../../../components/ThemedText';
import { ACCENT_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useBackupStatus } from '../hooks/useBackupStatus';
import { useFileExports } from '../hooks/useFileExports';
import { formatBackupDate } from '../utils/formatBackupDate';
import { ProgressDialog } from './ProgressDialog';

/** The part of Settings that exports, backs up and restores. */
export function YourDataSection() {
  const navigation = useNavigation();
  const today = useCurrentDate();
  const backupStatus = useBackupStatus();
  const { progress, startExport, startBackup } = useFileExports();

  return (
    <TitledSection title="Your data">
      <ListGroup>
        <DisclosureRow
          title="Export all data"
          icon={Share}
          iconColor={ACCENT_COLORS.violet}
          onPress={startExport}
        />
        <DisclosureRow
          title="Back up with photos"
          icon={Archive}
          iconColor={ACCENT_COLORS.green}
          value={backupStatus && formatBackupDate(backupStatus.lastBackupDate, today)}
          onPress={startBackup}
        />
        <DisclosureRow
          title="Restore from a file"
          icon={ArchiveRestore}
          iconColor={ACCENT_COLORS.blue}
          onPress={() => navigation.navigate('Restore', { isFirstLaunch: false })}
        />
      </ListGroup>
      <ThemedText variant="secondary" color="secondaryText" style={styles.footnote}>
        Your phone's own backup leaves Cloverpace out, so back up here before you switch phones.
      </ThemedText>
      {progress && <ProgressDialog {...progress} />}
    </TitledSection>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xxs } });
