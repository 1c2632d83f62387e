import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/states/EmptyState';
import { QueryContent } from '../../../components/states/QueryContent';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { ILLUSTRATION_ICONS } from '../../ledger/components/categoryIcons';
import { readLastImport } from '../service/importOperations';
import { ImportPage } from './ImportPage';
import { LastImportSection } from './LastImportSection';

export function IntroStep({ onChooseFile }: { onChooseFile: () => void }) {
  const lastImportQuery = useDatabaseQuery(['lastImport'], readLastImport);
  return (
    <ImportPage
      footer={
        <Button
          label="Choose a file"
          variant={lastImportQuery.isError ? 'tinted' : 'primary'}
          icon={FolderOpen}
          onPress={onChooseFile}
        />
      }
    >
      <QueryContent query={lastImportQuery} skeletonHeights={[120, 320]} isInline>
        {lastImport => (
          <>
            {lastImport && <LastImportSection {...lastImport} />}
            <EmptyState
              icon={FileSpreadsheet}
              smallIcons={ILLUSTRATION_ICONS}
              title="Bring your spending along"
              message="Choose a CSV file from your bank, a spreadsheet or another app, and check it before anything is added."
            />
          </>
        )}
      </QueryContent>
    </ImportPage>
  );
}
