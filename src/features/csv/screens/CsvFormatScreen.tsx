import { useState } from 'react';
import { ChoiceList } from '../../../components/lists/ChoiceList';
import { ListGroup } from '../../../components/lists/ListGroup';
import { ListRow } from '../../../components/lists/ListRow';
import { TitledSection } from '../../../components/lists/TitledSection';
import { Sheet } from '../../../components/overlays/Sheet';
import { Screen } from '../../../components/screen/Screen';
import { ScreenScrollView } from '../../../components/screen/ScreenScrollView';
import { StackHeader } from '../../../components/screen/StackHeader';
import { ImportSummaryCard } from '../components/ImportSummaryCard';
import { useImportPlan } from '../hooks/useImportPlan';
import type { CsvFormat, ImportPlan } from '../types';
import { FIELD_TITLES, listFormatChoices } from '../utils/formatFields';

/** On a narrow screen, a longer value does not fit beside its title. */
const MAX_INLINE_VALUE_LENGTH = 12;

const SECTIONS: { title: string; fields: (keyof CsvFormat)[] }[] = [
  { title: 'Formats', fields: ['headerRowIndex', 'dateOrder', 'decimalMark', 'expenseSign'] },
  {
    title: 'Columns',
    fields: ['dateColumn', 'amountColumn', 'payeeColumn', 'noteColumn', 'categoryColumn'],
  },
  { title: 'Columns that mark income', fields: ['incomeColumn', 'typeColumn'] },
];

function getValueProps(plan: ImportPlan, field: keyof CsvFormat) {
  const choice = listFormatChoices(plan, field).find(({ value }) => value === plan.format[field]);
  const label = choice?.label ?? 'None';
  return label.length > MAX_INLINE_VALUE_LENGTH ? { subtitle: label } : { value: label };
}

export function CsvFormatScreen() {
  const { plan, overrideFormat } = useImportPlan();
  const [editedField, setEditedField] = useState<keyof CsvFormat | null>(null);

  return (
    <Screen header={<StackHeader title="Columns and formats" />}>
      {plan && (
        <ScreenScrollView>
          <ImportSummaryCard plan={plan} />
          {SECTIONS.map(({ title, fields }) => (
            <TitledSection key={title} title={title}>
              <ListGroup>
                {fields.map(field => (
                  <ListRow
                    key={field}
                    title={FIELD_TITLES[field]}
                    {...getValueProps(plan, field)}
                    valueColor="secondaryText"
                    hasChevron
                    onPress={() => setEditedField(field)}
                  />
                ))}
              </ListGroup>
            </TitledSection>
          ))}
        </ScreenScrollView>
      )}
      {plan && editedField && (
        <Sheet title={FIELD_TITLES[editedField]} onClose={() => setEditedField(null)}>
          <ChoiceList
            label={FIELD_TITLES[editedField]}
            choices={listFormatChoices(plan, editedField)}
            selectedValue={plan.format[editedField]}
            onSelect={value => {
              setEditedField(null);
              void overrideFormat(editedField, value);
            }}
          />
        </Sheet>
      )}
    </Screen>
  );
}
