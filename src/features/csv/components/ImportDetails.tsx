import { useNavigation } from '@react-navigation/native';
import CircleSlash from 'lucide-react-native/icons/circle-slash';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Tag from 'lucide-react-native/icons/tag';
import { DisclosureRow } from '../../../components/lists/DisclosureRow';
import { ListGroup } from '../../../components/lists/ListGroup';
import { SwitchRow } from '../../../components/lists/SwitchRow';
import { TitledSection } from '../../../components/lists/TitledSection';
import { ACCENT_COLORS } from '../../../constants/colors';
import { useServices } from '../../../hooks/useServices';
import { formatNumber } from '../../../utils/numberFormats';
import { useImportPlan } from '../hooks/useImportPlan';
import type { ImportPlan } from '../types';

const OVERRIDES = [
  {
    option: 'includesRecorded',
    reason: 'recorded',
    title: 'Include already recorded',
    subtitle: 'Rows with the same date and amount as an expense you have',
  },
  {
    option: 'includesTransfers',
    reason: 'transfer',
    title: 'Include transfers',
    subtitle: 'Count money sent to other accounts as spending',
  },
] as const;

export function ImportDetails({ plan }: { plan: ImportPlan }) {
  const navigation = useNavigation();
  const { region } = useServices();
  const { options, changeOptions } = useImportPlan();
  const { categoryMappings, skippedRows } = plan;
  const newCategories = new Set(
    categoryMappings.filter(mapping => mapping.isNew).map(mapping => mapping.category),
  );
  const overrides = OVERRIDES.filter(
    ({ option, reason }) => plan.options[option] || skippedRows.some(row => row.reason === reason),
  );

  return (
    <>
      <TitledSection title="Check and adjust">
        <ListGroup>
          <DisclosureRow
            title="Columns and formats"
            icon={FileSpreadsheet}
            iconColor={ACCENT_COLORS.blue}
            onPress={() => navigation.navigate('CsvFormat')}
          />
          {categoryMappings.length > 0 && (
            <DisclosureRow
              title="Categories"
              icon={Tag}
              iconColor={ACCENT_COLORS.violet}
              value={newCategories.size > 0 ? `${newCategories.size} new` : undefined}
              onPress={() => navigation.navigate('CsvCategories')}
            />
          )}
          {skippedRows.length > 0 && (
            <DisclosureRow
              title="Skipped rows"
              icon={CircleSlash}
              iconColor={ACCENT_COLORS.amber}
              value={formatNumber(skippedRows.length, region)}
              onPress={() => navigation.navigate('CsvSkippedRows')}
            />
          )}
        </ListGroup>
      </TitledSection>
      {overrides.length > 0 && (
        <ListGroup>
          {overrides.map(({ option, title, subtitle }) => (
            <SwitchRow
              key={option}
              title={title}
              subtitle={subtitle}
              value={options[option]}
              onChange={value => changeOptions({ [option]: value })}
            />
          ))}
        </ListGroup>
      )}
    </>
  );
}
