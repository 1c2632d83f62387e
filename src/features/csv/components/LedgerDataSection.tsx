import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { DisclosureRow } from '../../../components/lists/DisclosureRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useCsvExport } from '../hooks/useCsvExport';

/** The part of Settings that imports and exports expenses. */
export function LedgerDataSection() {
  const navigation = useNavigation();
  const { startExport, isExporting } = useCsvExport();
  return (
    <TitledSection title="Ledger">
      <ListGroup>
        <DisclosureRow
          title="Import from a CSV file"
          icon={Download}
          iconColor={ACCENT_COLORS.orange}
          onPress={() => navigation.navigate('CsvImport')}
        />
        <DisclosureRow
          title={isExporting ? 'Exporting…' : 'Export expenses as CSV'}
          icon={FileSpreadsheet}
          iconColor={ACCENT_COLORS.green}
          onPress={startExport}
        />
      </ListGroup>
    </TitledSection>
  );
}
