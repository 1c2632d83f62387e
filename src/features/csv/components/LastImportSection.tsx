import { Button } from '../../../components/Button';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { TitledSection } from '../../../components/lists/TitledSection';
import { useCurrentDate } from '../../../hooks/useCurrentDate';
import { useServices } from '../../../hooks/useServices';
import { formatRelativeDate } from '../../../utils/dateFormats';
import { formatExpenseCount } from '../../ledger/utils/spendingFormats';
import { useMoneyFormatter } from '../../preferences/hooks/useMoneyFormatter';
import { useUndoImport } from '../hooks/useUndoImport';
import type { LastImport } from '../service/importOperations';

export function LastImportSection({ fileName, importDate, expenseCount, totalCents }: LastImport) {
  const { region } = useServices();
  const today = useCurrentDate();
  const formatMoney = useMoneyFormatter();
  const { confirmUndo, isUndoing } = useUndoImport(expenseCount);
  return (
    <TitledSection title="Last import">
      <ListGroup>
        <ListRow
          title={fileName}
          subtitle={[
            formatRelativeDate(importDate, today),
            formatExpenseCount(expenseCount, region),
            formatMoney(totalCents),
          ].join(' · ')}
        />
        <Button label="Undo import" variant="dangerText" isBusy={isUndoing} onPress={confirmUndo} />
      </ListGroup>
    </TitledSection>
  );
}
