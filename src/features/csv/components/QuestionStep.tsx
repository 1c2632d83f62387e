import Banknote from 'lucide-react-native/icons/banknote';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconCircle } from '../../../components/IconCircle';
import { ChoiceList } from '../../../components/lists/ChoiceList';
import { StateMessage } from '../../../components/states/StateMessage';
import { ACCENT_COLORS } from '../../../constants/colors';
import { SPACING } from '../../../constants/spacing';
import { useImportPlan } from '../hooks/useImportPlan';
import type { FormatQuestion } from '../types';
import { FIELD_TITLES, listAnswers } from '../utils/formatFields';
import { ImportPage } from './ImportPage';

interface QuestionStepProps {
  question: FormatQuestion;
  onChooseFile: () => void;
}

export function QuestionStep({ question, onChooseFile }: QuestionStepProps) {
  const { options, overrideFormat } = useImportPlan();
  const { field, exampleCell } = question;
  const { icon, ...texts } =
    field === 'dateOrder'
      ? {
          icon: CalendarDays,
          title: `Which date is ${exampleCell}?`,
          message: 'Your answer applies to every date in this file.',
        }
      : {
          icon: Banknote,
          title: 'Which is the decimal mark?',
          message: `An amount like ${exampleCell} can be read in two different ways.`,
        };

  return (
    <ImportPage
      footer={
        <Button label="Choose another file" variant="text" size="small" onPress={onChooseFile} />
      }
    >
      <View style={styles.question}>
        <StateMessage
          {...texts}
          illustration={<IconCircle icon={icon} color={ACCENT_COLORS.blue} size={72} />}
        />
        <ChoiceList
          label={FIELD_TITLES[field]}
          choices={listAnswers(question)}
          selectedValue={options.formatOverrides[field]}
          onSelect={value => overrideFormat(field, value)}
        />
      </View>
    </ImportPage>
  );
}

const styles = StyleSheet.create({ question: { marginVertical: 'auto', gap: SPACING.md } });
