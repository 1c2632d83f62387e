import Info from 'lucide-react-native/icons/info';
import Scissors from 'lucide-react-native/icons/scissors';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { pluralizeNoun } from '../../../utils/text';
import { MAX_NOTE_LENGTH } from '../../ledger/utils/formSchemas';
import { formatExpenseCount } from '../../ledger/utils/spendingFormats';
import { useImportPlan } from '../hooks/useImportPlan';
import type { ImportPlan } from '../types';
import { ExpenseSamples } from './ExpenseSamples';
import { ImportDetails } from './ImportDetails';
import { ImportPage } from './ImportPage';
import { ImportSummaryCard } from './ImportSummaryCard';

const MAX_LISTED_ROW_COUNT = 5;

interface PreviewStepProps {
  plan: ImportPlan;
  onImport: () => void;
  onChooseFile: () => void;
}

function TruncationNotice({ plan }: { plan: ImportPlan }) {
  const { region } = useServices();
  const rowNumbers = plan.expenses
    .filter(expense => expense.isNoteTruncated)
    .map(expense => expense.row.rowNumber);
  const noteCount = rowNumbers.length;
  if (noteCount === 0) return null;

  const rowList = rowNumbers.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  return (
    <Notice
      tone="warning"
      icon={Scissors}
      title={`${formatNumber(noteCount, region)} ${pluralizeNoun(noteCount, 'note')} shortened`}
      message={`A note holds ${MAX_NOTE_LENGTH} characters. See ${pluralizeNoun(noteCount, 'row')} ${rowList}${noteCount > MAX_LISTED_ROW_COUNT ? ' and more' : ''}.`}
    />
  );
}

export function PreviewStep({ plan, onImport, onChooseFile }: PreviewStepProps) {
  const { region } = useServices();
  const { isUpdating } = useImportPlan();
  const hasExpenses = plan.expenses.length > 0;
  const importLabel = hasExpenses
    ? `Import ${formatExpenseCount(plan.expenses.length, region)}`
    : 'Import';

  return (
    <ImportPage
      footer={
        <Button
          label={importLabel}
          isDisabled={!hasExpenses}
          isBusy={isUpdating}
          onPress={onImport}
        />
      }
    >
      <ImportSummaryCard plan={plan} />
      <TruncationNotice plan={plan} />
      {hasExpenses ? (
        <ExpenseSamples plan={plan} />
      ) : (
        <Notice
          tone="action"
          icon={Info}
          title="Nothing new to import"
          message="Every row was skipped. See why below, or check the columns and formats."
        />
      )}
      <ImportDetails plan={plan} />
      <Button label="Choose another file" variant="text" size="small" onPress={onChooseFile} />
    </ImportPage>
  );
}
